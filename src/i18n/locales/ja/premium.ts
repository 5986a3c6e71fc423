import type { Dictionary } from '../en';

export const premium: Dictionary['premium'] = {
  see: 'プレミアムを見る',
  olderDrives: {
    title: '過去のドライブはプレミアムで',
    help: '無料プランでは直近7日分を表示します。それ以前の記録も端末に残っています。',
  },
  lockedStats: { title: '統計はプレミアムの機能です', help: '距離やスコア、運転の傾向を週別・月別に確認できます。' },
  headline: 'ドライブをもっと楽しく',
  alwaysFree: '自動記録、リーグ、フレンド、週間まとめは無料のまま使えます。',
  features: {
    history: { title: 'すべてのドライブ履歴', help: '7日より前の記録も見られます' },
    stats: { title: '詳しい統計', help: '距離、スコア、イベント、時間帯' },
    themes: { title: 'シェアカードのテーマ', help: '3つのデザインを追加' },
    maps: { title: '地図スタイルの追加', help: '淡色、航空写真、ハイブリッド' },
    freeze: { title: '連続記録のフリーズ', help: '週に1日休んでも記録が続きます' },
  },
  noCharge: 'これはテスト購入です。料金は発生せず、自動更新もされません。',
  buy: { yearly: (price) => `1年分を購入（${price}）`, monthly: (price) => `1か月分を購入（${price}）` },
  restore: '購入を復元',
  active: 'プレミアムを利用中',
  free: '無料プラン',
  cancel: 'プレミアムを終了',
  cancelHelp: '7日より前のドライブは非表示になりますが、削除はされません。地図は標準に戻ります。',
  ended: 'プレミアムを終了しました。記録は残っています。',
  bought: 'プレミアムへようこそ',
  restored: 'プレミアムを復元しました',
  nothingToRestore: '復元できる購入はありません',
  unreachable: 'ストアに接続できませんでした。プランは変わっていません。通信状況をご確認ください。',
  refused: '手続きを完了できませんでした。プランは変わっていません。もう一度お試しください。',
  noOffers: '価格を読み込めませんでした',
};
