import { act, renderHook } from '@testing-library/react-native';

import { useArtworkSource } from '@/components/ui/Artwork';
import { useConnectivityStore } from '@/stores/connectivityStore';

it('retries an image that failed offline after a reconnect', () => {
  const podcast = { id: 1, title: 'Night Kitchen', image_url: 'https://images.test/1.jpg' };
  useConnectivityStore.setState({ isDeviceOnline: false });
  const { result } = renderHook(() => useArtworkSource(podcast));
  act(() => result.current.skipImage());
  expect(result.current.uri).toBeUndefined();

  act(() => useConnectivityStore.setState({ isDeviceOnline: true }));

  expect(result.current.uri).toBe(podcast.image_url);
});
