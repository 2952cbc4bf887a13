import { recordCalls } from "./recordCalls";

type LoadCallback = (error: object | null, properties: object | null) => void;

interface Player {
  readonly resourceName: string;
  readonly finishLoading: LoadCallback;
  gain: number;
  isLooping: boolean;
  /** Set while the player plays. */
  onCompletion: ((isSuccess: boolean) => void) | null;
}

/** react-native-sound's Kotlin module, RNSound. */
export function createNativeSound(callLog: string[]) {
  const state = { loadsAutomatically: true, players: new Map<number, Player>() };

  function updatePlayer(key: number, changes: Partial<Player>): void {
    Object.assign(state.players.get(key) ?? {}, changes);
  }

  const methods = recordCalls(callLog, "sound", {
    setCategory(_category: string, _mixWithOthers: boolean) {},
    prepare(resourceName: string, key: number, _options: object, finishLoading: LoadCallback) {
      const player = { resourceName, finishLoading, gain: 1, isLooping: false, onCompletion: null };
      state.players.set(key, player);
      if (state.loadsAutomatically) void Promise.resolve().then(() => finishLoading(null, {}));
    },
    setVolume: (key: number, gain: number) => updatePlayer(key, { gain }),
    setLooping: (key: number, isLooping: boolean) => updatePlayer(key, { isLooping }),
    play: (key: number, onCompletion: Player["onCompletion"]) =>
      updatePlayer(key, { onCompletion }),
    release: (key: number) => state.players.delete(key),
    addListener() {},
    removeListeners() {},
  });

  return {
    ...methods,
    state,
    listPlayers: () => [...state.players.values()],
    listPlaying: () => [...state.players.values()].filter((player) => player.onCompletion),
  };
}
