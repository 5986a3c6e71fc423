import type { Dictionary } from '../en';

export const car: Dictionary['car'] = {
  title: 'マイカー',
  artLabel: '車のイラスト',
  art: {
    hatchback: 'ハッチバック',
    sedan: 'セダン',
    coupe: 'クーペ',
    wagon: 'ワゴン',
    pickup: 'ピックアップ',
    van: 'バン',
  },
};
