import type { Dictionary } from '../en';

export const friends: Dictionary['friends'] = {
  compareBy: '比較する項目',
  thisWeek: '今週',
  daysInARow: '連続日数',
  empty: { title: 'まだフレンドがいません', help: '招待して記録を比べましょう。ルートや場所は共有されません。' },
  statuses: { driving: '運転中', parked: '駐車中', idle: '休止中' },
  joined: (handle) => `${handle}さんとフレンドになりました。`,
  already: (handle) => `${handle}さんとはすでにフレンドです。`,
  invite: {
    action: '招待',
    title: 'フレンドを招待',
    code: '招待コード',
    help: (day) => `${day}まで、1回だけ使えます。`,
    message: (link, code) => `Driving Trackerで記録を比べよう：${link} （コード ${code}）`,
    share: 'リンクを共有',
    copy: 'リンクをコピー',
    copied: 'リンクをコピーしました',
    notShared: 'この環境では使えません。表示中のコードを送ってください。',
  },
  redeem: {
    action: 'コード入力',
    title: 'フレンド招待',
    help: 'フレンド同士で週の距離、ドライブスコア、連続記録を見られます。ルートや場所は共有されません。',
    malformed: (length) => `招待コードは英数字${length}文字です。`,
    accept: '招待を受ける',
  },
  block: {
    action: 'ブロック',
    help: 'フレンドは解除され、リーグでは「非表示のドライバー」と表示されます。相手には通知されません。',
    done: 'ブロックしました',
  },
  remove: {
    action: 'フレンドを解除',
    help: 'お互いの一覧から消えます。フレンドに戻るには新しい招待が必要です。',
    done: 'フレンドを解除しました',
  },
  report: {
    action: '報告',
    reason: '理由',
    reasons: { handle: '名前', photo: '写真', cheating: '不正', other: 'その他' },
    note: 'メモ（任意）',
    send: '報告を送信',
    done: '報告を送信しました。モデレーターが確認します。',
  },
};
