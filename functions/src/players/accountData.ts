import { PLACEHOLDER_NAMES } from '@jabstep/shared';
import type { AccountDataProvider } from '../platform/accountData';
import { readDocument, readQuery } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { queryAvatars, replaceAvatar } from './avatars';
import { saveLocation } from './location';
import { releaseName } from './names';
import { players, savePlayer } from './store';
import { releaseCity } from './unusedCities';

export const playerAccountData: AccountDataProvider = {
  async exportData(playerId) {
    const [player, [avatar]] = await Promise.all([
      readDocument(players.doc(playerId)),
      readQuery(queryAvatars(playerId)),
    ]);
    return { player, avatarJpegBase64: avatar?.jpeg.toString('base64') };
  },

  deleteData: (playerId, now) =>
    runTransaction(async (transaction) => {
      const player = await transaction.get(players.doc(playerId));
      if (!player || player.status === 'deleted') return;
      releaseName(transaction, player.displayName);
      await releaseCity(transaction, player);
      await saveLocation(transaction, playerId, null, now);
      await savePlayer(transaction, playerId, {
        status: 'deleted',
        displayName: PLACEHOLDER_NAMES.deleted,
        avatarUrl: await replaceAvatar(transaction, playerId, null),
        homeCity: '',
        faceUnlock: false,
        suspensionReason: null,
        heldAt: null,
      });
    }),
};
