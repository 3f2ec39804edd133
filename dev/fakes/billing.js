import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { SERVER_URL } from '../../src/api/server-url';
import { createFakeBilling } from './create-billing';

/** All devices share one store account, unless an acceptance test has named another. */
async function getAccountUrl() {
  const accountName = (await AsyncStorage.getItem('fakeStoreAccount')) ?? 'default';
  return `${SERVER_URL}/dev/store/${accountName}`;
}

export const fakeBilling = createFakeBilling({
  deviceStorage: AsyncStorage,
  storeAccount: {
    read: async () => (await axios.get(await getAccountUrl())).data,
    update: async (fields) => axios.patch(await getAccountUrl(), fields),
  },
});
