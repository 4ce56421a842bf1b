export { RemoveAdsScreen as default } from '@/screens/remove-ads';
