export { SignedInLayout as default } from '@/navigation/SignedInLayout';

// A deep link opens above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
