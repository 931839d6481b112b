import type { CastName } from './cast.ts';
import type { DemoVenueKey } from './demo-venues.ts';
import type { SceneName } from './illustrations/index.ts';

type DemoPhoto = [scene: SceneName, variant: number];

export interface DemoStory {
  id: string;
  author: CastName;
  daysAgo: number;
  title: string;
  cover?: DemoPhoto;
  venues: DemoVenueKey[];
  /** HTML, photos, and videos by their file name in `data/`. */
  body: (string | DemoPhoto | { videoFile: string })[];
  isDraft?: boolean;
}

export const demoStories = {
  breakfast: {
    id: '5701e500-0000-4000-8000-000000000001',
    author: 'mei',
    daysAgo: 1,
    title: 'Shanghai before eight: a breakfast walk',
    cover: ['street', 0],
    venues: ['cornerPanBuns', 'auntieLinDumplings', 'planeTreeCoffee'],
    body: [
      '<p>My grandmother judged a neighbourhood by its queues at six in the morning. No queue, no reason to live there. I have moved four times in this city and her rule has never let me down.</p>',
      '<p>This is the walk I give to friends on their first jet-lagged day, when they are awake anyway. It takes ninety minutes and costs less than one hotel coffee.</p>',
      '<h2>6:15, the pan</h2><p>Start where you can hear the lid. <b>Shengjian</b> (生煎) are fried eighty at a time, and the cook turns the whole iron pan with a pair of pliers. Ask for <i>yi liang</i>, which is four, and wait for the next batch even if some are left from the last.</p>',
      ['dumplings', 1],
      '<h2>7:00, the steamer</h2><p>Auntie Lin has folded eighteen pleats into every dumpling since before I was born. There is a correct way to eat one, and she will be watching:</p>',
      '<ol><li>Lift it by the knot and sit it on your spoon.</li><li>Bite a small window and let the steam out.</li><li>Drink the soup. Only then, the vinegar.</li></ol>',
      '<blockquote>“People in a hurry burn their tongues,” she says. “It is how I know who is new.”</blockquote>',
      '<h2>7:45, a window seat</h2><p>Take a bike west and finish under the plane trees. By the time your cup is empty the street belongs to commuters again, and you will feel that you have got away with something.</p>',
      ['coffee', 2],
    ],
  },
  teahouse: {
    id: '5701e500-0000-4000-8000-000000000002',
    author: 'laotang',
    daysAgo: 2,
    title: '在成都，一碗茶可以坐一整天',
    cover: ['tea', 1],
    venues: ['bambooChairTea', 'grannyXuNoodles', 'pepperAlleyHotpot'],
    body: [
      '<p>外地朋友来成都，总爱问我三天怎么安排。我说，先拿出一天，什么都别安排。</p>',
      '<p>早上九点到茶铺，挑一把坐得发亮的竹椅，要一碗素毛峰。开水瓶就放在脚边，从此没有人再来问你还需要点什么。</p>',
      '<h2>茶盖会说话</h2><p>老茶客很少开口叫人，规矩都在<b>盖碗</b>上：</p><ul><li>茶盖斜靠着茶托，是请添水。</li><li>盖上放一片树叶，是人还要回来。</li><li>茶盖朝天放进碗里，是今天喝好了。</li></ul>',
      ['park', 3],
      '<h2>饿了再起身</h2><p>中午放片叶子，去巷口吃一碗甜水面。面有筷子粗，先甜，后辣，最后才是麻。回来的时候，位子还在，太阳刚好挪到膝盖上。</p>',
      '<blockquote>邻桌的大爷说：“急啥子嘛，茶要第三开才好喝。”</blockquote>',
      '<p>去年我带一位挪威朋友来，她头一个钟头看了十几次手机。到了下午四点，她已经学会了用四川话说“巴适”，并且问我，晚上的火锅能不能晚一点再去。</p>',
      ['hotpot', 0],
    ],
  },
  ferry: {
    id: '5701e500-0000-4000-8000-000000000003',
    author: 'haoran',
    daysAgo: 4,
    title: '两块钱的黄浦江夜游',
    cover: ['skyline', 4],
    venues: ['signalTower', 'nightSkewers'],
    body: [
      '<p>在上海住了二十八年，我一次观光游船也没坐过。不是不喜欢江景，是轮渡实在太好了。</p>',
      '<p>铁门一拉开，电瓶车先涌上去，然后才是我们这些走路的。汽笛响一声，整条江岸就开始慢慢往后退。</p>',
      { videoFile: 'skyline.mp4' },
      '<h2>什么时候去</h2><p>最好是<b>日落后二十分钟</b>。天还是蓝的，两岸的灯已经亮了。别抢船头，站到船尾去，风小，人也少。</p>',
      '<p>全程不过几分钟。小时候爸爸骑车带我过江，我总嫌它太慢；现在每次靠岸，又觉得它太快。</p>',
      '<blockquote>有新朋友来，我就带他坐一个来回。四块钱，比我介绍一晚上都管用。</blockquote>',
      ['market', 2],
    ],
  },
  ordering: {
    id: '5701e500-0000-4000-8000-000000000004',
    author: 'emma',
    daysAgo: 6,
    title: 'I ordered the same noodles for forty days',
    cover: ['noodles', 2],
    venues: ['oldZhouNoodles'],
    body: [
      '<p>The menu at the end of my lane has thirty-one lines and no pictures. On my first night I pointed at the top one. It was scallion oil noodles, it was perfect, and I was too frightened to ever point anywhere else.</p>',
      '<p>By the second week Mr Zhou started the pot when he saw me park my bike. By the fourth I understood that I had become <i>a person who eats that</i>.</p>',
      '<h2>Day forty-one</h2><p>I practised all the way from the metro: <b>今天换一个</b>, something different today. He put down his ladle and called his wife out of the kitchen so that I could say it again.</p>',
      ['street', 5],
      '<p>I am on line nineteen now. If you are new here, my only advice is to pick one small place and keep turning up. The language comes much faster once somebody is waiting to hear it.</p>',
    ],
  },
  mountain: {
    id: '5701e500-0000-4000-8000-000000000005',
    author: 'mei',
    daysAgo: 20,
    title: 'A weekend in the bamboo, without a car',
    cover: ['mountains', 3],
    venues: ['butterLane'],
    body: [
      '<p>There comes a week each season when I have seen enough lifts. The cure is three hours away, and you can leave after work on Friday.</p>',
      '<h2>What to bring</h2><ul><li>The passport or ID that you booked the train with.</li><li>Your guesthouse’s address, <b>in Chinese</b>.</li><li>One more layer than you think, and a bag of croissants for the train.</li></ul>',
      ['temple', 1],
      '<h2>What to do</h2><p>Very little. Follow any stone path uphill until it reaches a temple or a woman selling tea eggs. When the wind gets into the bamboo the whole hillside creaks like a ship, and you will stop talking without deciding to.</p>',
    ],
  },
  bangkok: {
    id: '5701e500-0000-4000-8000-000000000006',
    author: 'wenjie',
    daysAgo: 9,
    title: '曼谷雨季生存笔记',
    cover: ['market', 5],
    venues: ['monsoonCoffee', 'longtailNoodles', 'canalNightMarket'],
    body: [
      '<p>刚搬来曼谷那年，我丢了三把伞。后来才发现，本地同事根本不带伞，他们只是<b>等</b>。</p>',
      '<p>雨通常下午四点来，五点走。看见路边摊开始收桌子，就钻进最近的咖啡馆，点一杯冰的，看街道变成河，再变回街道。</p>',
      ['coffee', 5],
      '<h2>雨停以后</h2><p>这是一天里最好的两个小时。空气是凉的，运河边的灯一盏一盏亮起来。船面一碗只有三口，我的纪录是十一碗。</p>',
    ],
  },
  leaving: {
    id: '5701e500-0000-4000-8000-000000000007',
    author: 'mateo',
    daysAgo: 12,
    title: 'On being the friend who stays',
    venues: ['ferrymanBar'],
    body: [
      '<p>After nine years in Shanghai I own five rice cookers. I did not buy any of them.</p>',
      '<p>Each was left by someone at the end of a farewell dinner, along with half a bottle of olive oil and a promise to visit. For a while I stopped learning the names of people on one-year contracts. It was efficient, and it was the loneliest year I have had.</p>',
      '<blockquote>天下没有不散的筵席, my neighbour told me. Every banquet ends. Then she asked why that should stop anyone eating.</blockquote>',
      '<p>So on Thursdays I sit at the same bar, and whoever has just landed is welcome. Some of them will even need a rice cooker.</p>',
    ],
  },
  bookshops: {
    id: '5701e500-0000-4000-8000-000000000008',
    author: 'emma',
    daysAgo: 1,
    title: 'Three bookshops for a wet Sunday',
    venues: ['paperBoatBooks'],
    body: ['<p>The first has a cat, which is really all you need to know.</p>', ['books', 1]],
    isDraft: true,
  },
} satisfies Record<string, DemoStory>;
