import type { Dictionary } from '../en';

const serverFault = 'サーバーで問題が発生しています。しばらくしてからお試しください。';

export const account: Dictionary['account'] = {
  label: 'アカウント',
  failures: {
    offline: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
    timeout: 'サーバーの応答がありません。もう一度お試しください。',
    keychain_locked: '端末のロックを解除して、もう一度お試しください。',
    invalid_request: '受け付けられませんでした。内容を確認してください。',
    unauthorized: 'このアカウントは存在しません。ハンドル名を決めて再開してください。ドライブの記録は残っています。',
    not_found: 'このドライバーは見つかりません。',
    handle_taken: 'このハンドル名は使われています。別の名前をお試しください。',
    impossible_summary: '距離または時間がリーグの対象範囲外です。',
    ends_in_future: '端末の時計が進んでいます。日付と時刻を確認してください。',
    invite_expired: 'この招待は期限切れか使用済みです。新しい招待をもらってください。',
    own_invite: 'これは自分の招待です。フレンドに送ってください。',
    not_an_image: 'このファイルは写真ではありません。別のものを選んでください。',
    too_large: 'サイズが大きすぎて送信できません。',
    rate_limited: '操作が多すぎます。少し待ってからお試しください。',
    unavailable: serverFault,
    internal: serverFault,
  },
  suspended: 'アカウントは停止中です',
  suspendedBecause: (reason) => `ドライブは記録されますが、ランキングには載りません。理由：${reason}`,
  notLoaded: '読み込めませんでした',
  updated: (ago) => `${ago}に更新`,
  noRecovery: 'アカウントはこの端末だけのものです。メールもパスワードも使わないため、別の端末では復元できません。',
  sharing: {
    title: '運転ステータスを共有',
    help: 'フレンドには「運転中」「駐車中」「休止中」だけが見え、場所は見えません。',
    question: '運転ステータスを共有しますか？',
    explanation:
      'フレンドには「運転中」「駐車中」「休止中」だけが見え、場所は見えません。ただし出発と到着のタイミングが分かるため、平均ペースを推測される可能性があります。設定でいつでも変更できます。',
    agree: '共有する',
    decline: '共有しない',
  },
  waiting: (count) => `${count}件の変更が同期待ちです`,
  setAside: '集計されなかったドライブ',
  blocked: {
    title: 'ブロックリスト',
    empty: 'ブロック中のドライバーはいません',
    emptyHelp: 'リーグやフレンドで行をタップするとブロックできます。',
    help: 'ブロック中はハンドル名が表示されません。解除してもフレンドには戻りません。',
    since: (when) => `${when}にブロック`,
    unblock: '解除',
  },
  deletion: {
    title: 'アカウントを削除',
    warning: 'この操作は取り消せません',
    help: 'この端末のドライブとルートはすぐに消去されます。ハンドル名、写真、リーグの順位、連続記録、フレンドは、接続でき次第サーバーから削除されます。',
    field: 'ハンドル名',
    fieldHelp: (handle) => `確認のため「${handle}」と入力してください。`,
    confirm: '完全に削除する',
  },
};
