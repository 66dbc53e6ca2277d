import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Artwork } from '../services/storage/artworks';
import type { GuideDraft } from '../services/storage/guides';

export type Routes = {
  Setup: undefined;
  Home: undefined;
  PhotoSource: undefined;
  Inspiration: undefined;
  GuidePreview: GuideDraft;
  Drawing: { sessionId: string };
  Review: { sessionId: string };
  Museum: { celebrates: boolean } | undefined;
  Artwork: Artwork;
  Store: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
