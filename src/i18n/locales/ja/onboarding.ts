import type { Dictionary } from '../en';

export const onboarding: Dictionary['onboarding'] = {
  headline: { before: '走るだけで、', accented: 'ドライブが', after: '記録になる。' },
  pitch: '毎回のドライブにスコアがつき、週間リーグやフレンドと競えます。',
  promises: { routes: 'ルートは非公開', speed: '速度は表示しない', account: 'メール不要' },
  privacy: 'データの取り扱いについて',
  progress: (step, steps) => `ステップ ${step} / ${steps}`,
  handle: {
    label: 'ハンドル名',
    help: 'ほかのドライバーに表示されます。英数字とアンダースコアで3〜20文字。',
    known: 'この端末に残っているアカウントを引き継ぎます。最初からやり直すには、あとで設定から削除してください。',
    tooShort: '3文字以上で入力してください。',
    tooLong: '20文字以内で入力してください。',
    badCharacters: '使えるのは英数字とアンダースコアだけです。',
    taken: 'このハンドル名はすでに使われています。別の名前をお試しください。',
  },
  car: {
    title: '車を選びましょう',
    help: 'ハンドル名の横に表示されます。写真はあとで追加できます。',
    skip: 'スキップ',
  },
  mode: { title: '記録の始め方は？', help: '設定でいつでも変更できます。' },
  account: {
    title: '最後のステップです',
    help: 'メールもパスワードも不要です。アカウントはこの端末専用で、ほかの端末には移せません。',
    create: 'アカウントを作成',
    failed: (reason) => `アカウントを作成できませんでした。${reason}`,
  },
};
