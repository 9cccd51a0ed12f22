import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { launchApp, storeSession } from '../support/app';
import { buildEpisode, buildLog } from '../support/builders';
import { setResponse } from '../support/network';

it('passes the rating and the link to the system share sheet', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  storeSession();
  const episode = buildEpisode(1, { viewer_log: buildLog({ rating: 8.5 }) });
  setResponse('GET /catalog/episodes/1', { body: episode });
  launchApp('/episode/1');

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareContent).toHaveBeenCalledWith({
    message: expect.stringMatching(/“Episode 1”.* 8\.5\/10 .*\nhttps:\/\/podcastindex\.org\//),
  });
});
