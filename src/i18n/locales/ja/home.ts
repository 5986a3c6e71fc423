import type { Dictionary } from '../en';

export const home: Dictionary['home'] = {
  start: 'ドライブを開始',
  stop: 'ドライブを終了',
  thisWeek: '今週',
  drives: (count) => (count === 0 ? 'まだドライブがありません' : `${count}回のドライブ`),
  mode: (name) => `モード：${name}`,
  standingBy: {
    auto: '走り出すと、自動で記録が始まります。',
    manual: '出発前に開始をタップしてください。',
    carconnect: '車との接続で記録が始まるように設定できます。',
  },
  live: {
    recording: '記録中',
    noSignal: 'GPSを待っています',
    elapsed: '経過時間',
    help: '画面を消しても記録は続きます。端末はしまっておきましょう。',
  },
  storageFailing: {
    title: 'ドライブを保存できません',
    help: '空き容量が足りない可能性があります。容量を空けると、自動で保存を再開します。',
  },
};
