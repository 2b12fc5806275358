import { create } from 'zustand';

export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true, isAppOutdated: false }));

export const useIsOffline = () =>
  useConnection((connection) => !connection.hasNetwork || !connection.serverAnswers);
