import type { Category } from '@expat/contract/labels/categories';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Drama from 'lucide-react-native/icons/drama';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Music from 'lucide-react-native/icons/music';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Accent, IconShape } from '../../ui';

export const categoryIcons: Record<Category, IconShape> = {
  restaurant: Utensils,
  cafe: Coffee,
  bar: Martini,
  fast_food: Soup,
  bakery: Croissant,
  nightlife: Music,
  museum: Landmark,
  arts: Drama,
  cinema: Clapperboard,
  sight: Camera,
  park: Trees,
  shopping: ShoppingBag,
  hotel: BedDouble,
  other: MapPin,
};

export const categoryTones: Record<Category, Accent> = {
  restaurant: 'brand',
  cafe: 'gold',
  bar: 'plum',
  fast_food: 'brand',
  bakery: 'gold',
  nightlife: 'plum',
  museum: 'jade',
  arts: 'plum',
  cinema: 'plum',
  sight: 'jade',
  park: 'jade',
  shopping: 'brand',
  hotel: 'jade',
  other: 'gold',
};
