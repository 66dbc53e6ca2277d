import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { GuideDraft } from '../services/storage/guides';

export type Routes = {
  Setup: undefined;
  Home: undefined;
  PhotoSource: undefined;
  Inspiration: undefined;
  GuidePreview: GuideDraft;
  Drawing: { sessionId: string };
  /** With no session, any drawing is hung. */
  Review: { sessionId?: string };
  Museum: { celebrates: boolean; unheardFeedback?: string } | undefined;
  Artwork: { artworkId: string };
  Store: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
