import type { FieldOverrides } from './responses';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text);
}

const LONG_TITLE = repeatToLength(
  'An unabridged and extraordinarily long conversation about ',
  200,
);

/** The longest texts, five-digit counts, the widest rating and no artwork. */
export const EXTREME_CONTENT: FieldOverrides = {
  title: LONG_TITLE,
  podcast_title: LONG_TITLE,
  author: repeatToLength('The International Broadcasting Cooperative & ', 100),
  display_name: 'Wilhelmina Montgomery-Featherstonehaughs',
  handle: 'midnight_commuter_99',
  bio: repeatToLength('I listen on every walk, train and washing-up shift. ', 160),
  review: repeatToLength(
    'I meant to stop after ten minutes and heard the whole thing twice. ',
    500,
  ),
  image_url: null,
  podcast_image_url: null,
  rating: 10,
  favorite: true,
  episode_count: 98_765,
  follower_count: 98_765,
  following_count: 23_456,
  like_count: 45_678,
  log_count: 34_567,
  podcast_count: 10_234,
  rating_count: 87_654,
  shared_count: 12_345,
  total_hours: 28_904,
  viewer_log_count: 34_567,
};

/** Right-to-left and CJK text. */
export const MULTILINGUAL_CONTENT: FieldOverrides = {
  title: '青銅器時代の崩壊、第二部：宮殿はなぜ燃えたのか、そして海の民とは誰だったのか',
  podcast_title: 'حكايات من التاريخ القديم',
  author: '한국 역사 방송',
  display_name: 'ليلى عبد الرحمن',
  bio: 'מאזינה לפודקאסטים על היסטוריה בכל בוקר בדרך לעבודה, ולפעמים גם בדרך חזרה.',
  description: repeatToLength('三千年前，一个彼此相连的世界在一代人的时间里分崩离析。', 200),
  review: 'حلقة رائعة عن انهيار العصر البرونزي. استمعت إليها مرتين وفاتتني محطتي في المرتين!',
};
