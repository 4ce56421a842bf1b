import type { AdService, Banner } from './types';

const HOUSE_BANNERS: Banner[] = [
  {
    title: 'Say it often? Save it',
    description: 'Write your own quick message',
    icon: 'chatbubbles-outline',
    color: 'success',
    route: '/message/edit',
  },
  {
    title: 'Poetry on your pictures',
    description: 'Make a card worth sending',
    icon: 'color-palette-outline',
    color: 'pink',
    route: '/photo-text',
  },
  {
    title: 'Too long to type?',
    description: 'Say it, and Takhti writes it',
    icon: 'mic-outline',
    color: 'blue',
    route: '/voice',
  },
];

/** Serves the bundled banners in rotation. They need no network and collect nothing. */
export function createHouseAds(): AdService {
  let loadCount = 0;
  return { loadBanner: async () => HOUSE_BANNERS[loadCount++ % HOUSE_BANNERS.length] };
}
