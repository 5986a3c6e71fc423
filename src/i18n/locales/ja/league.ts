import type { Dictionary } from '../en';

export const league: Dictionary['league'] = {
  position: 'リーグ順位',
  tier: (tier, tiers) => `ティア ${tier} / ${tiers}`,
  rank: (rank) => `${rank}位`,
  outOf: (size) => `/ ${size}人`,
  endsIn: (left) => `残り${left}`,
  ended: '週は終了しました',
  zones: { promote: '昇格圏', stay: '残留圏', demote: '降格圏' },
  you: 'あなた',
  hiddenDriver: '非表示のドライバー',
  unseated: { title: '今週はまだ未参加です', help: '今週最初のドライブでリーグに参加します。' },
  finalising: {
    title: '先週の結果を集計中',
    help: 'まだ日曜日が終わっていないメンバーがいます。新しいドライブは結果の確定後に反映されます。',
  },
  outcomes: { promote: '昇格しました', stay: '残留しました', demote: '降格しました' },
  lastResult: (rank, distance, monday) => `${monday}の週は${distance}で${rank}位`,
  closed: (outcome, rank) => `リーグが終了し、${rank}位で${outcome}。`,
  change: {
    joined: '今週のリーグに参加',
    up: (places) => `${places}ランクアップ`,
    same: '変動なし',
    waiting: '同期待ち',
    uncounted: 'このドライブは集計対象外',
  },
  bestStreak: (days) => `最高：${days}`,
  freezeUsed: '今週のフリーズは使用済み',
  freezeReady: 'フリーズ使用可',
};
