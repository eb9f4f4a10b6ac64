import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { onDeviceSpeechModule } from '../../../modules/on-device-speech';

/** Below this API level, the library ignores `requiresOnDeviceRecognition` and uses the network recognizer. */
const MIN_ANDROID_API_LEVEL = 33;

interface SpeechLocale {
  languageTag: string;
  isInstalled: boolean;
}

/** Returns the `candidateTags` in the language of `languageTag`, those that share the most subtags with it first. */
function filterByLanguage(candidateTags: string[], languageTag: string): string[] {
  const subtags = languageTag.split('-');
  const countSharedSubtags = (tag: string) => tag.split('-').filter((subtag) => subtags.includes(subtag)).length;
  return candidateTags
    .filter((tag) => tag.split('-')[0] === subtags[0])
    .sort((first, second) => countSharedSubtags(second) - countSharedSubtags(first));
}

/**
 * The library drops `requiresOnDeviceRecognition` for a locale without support. Its own check covers only
 * the default locale, and its `installedLocales` lists every locale, so the local module checks each candidate.
 */
async function findIosLocale(languageTag: string): Promise<SpeechLocale | null> {
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const onDeviceTag = await onDeviceSpeechModule?.findOnDeviceLocale(filterByLanguage(locales, languageTag));
  return onDeviceTag ? { languageTag: onDeviceTag, isInstalled: true } : null;
}

async function findAndroidLocale(languageTag: string): Promise<SpeechLocale | null> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;

  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const [installedTag] = filterByLanguage(installedLocales, languageTag);
  if (installedTag) return { languageTag: installedTag, isInstalled: true };
  const [downloadableTag] = filterByLanguage(locales, languageTag);
  return downloadableTag ? { languageTag: downloadableTag, isInstalled: false } : null;
}

/** Returns the locale nearest to `languageTag` that the device recognizes without a network, or null. */
export function findOnDeviceLocale(languageTag: string): Promise<SpeechLocale | null> {
  return Platform.OS === 'ios' ? findIosLocale(languageTag) : findAndroidLocale(languageTag);
}
