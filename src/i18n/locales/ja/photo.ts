import type { Dictionary } from '../en';

export const photo: Dictionary['photo'] = {
  title: '車の写真',
  add: '写真を追加',
  replace: '写真を変更',
  remove: '写真を削除',
  whoSees: 'リーグとフレンドに、ハンドル名と並べて表示されます。',
  intro: { title: '愛車を見せよう', help: 'ナンバープレートは、送信する前にこの端末でぼかします。' },
  camera: '写真を撮る',
  library: '写真を選ぶ',
  searching: 'ナンバープレートを探しています',
  tapToBlur: 'ほかに隠したい場所は、タップでぼかせます',
  confirmBlurred: 'ナンバーは読み取れません',
  confirmNone: 'ナンバーは写っていません',
  noneFound: 'ナンバープレートは見つかりませんでした。写真を確認してください。',
  someFound: 'すべてのナンバーが隠れているか確認してください。',
  upload: 'この写真を使う',
  uploaded: '車の写真を保存しました',
  removed: '車の写真を削除しました',
  uploadFailed: '写真を送信できませんでした',
  faults: {
    cameraDenied: 'カメラが許可されていません。設定で許可するか、写真を選んでください。',
    tooLarge: '写真が10 MBを超えています。小さい写真を選んでください。',
    notAnImage: '画像として読み込めないファイルです。JPEGかPNGを選んでください。',
    blurFailed: 'ぼかし処理に失敗したため、送信していません。もう一度お試しください。',
  },
};
