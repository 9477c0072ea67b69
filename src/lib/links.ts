// Links in what members and staff write.

import { Linking } from 'react-native';
import { toast } from '@/store/feedback.store';

export const isSafeLink = (address: string) => /^(https?|mailto|tel):/i.test(address);

export function openLink(address: string) {
  if (!isSafeLink(address)) return;
  Linking.openURL(address).catch(() => toast("This device can't open that link", 'danger'));
}
