import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** State that lives in the screen's link, so that it survives a reload. Anyone can type a link: check what is read. */
export function useLinkParams<Name extends string>() {
  type Params = Partial<Record<Name, string>>;
  const navigation = useNavigation();
  // A name that comes twice in a link is read as a list, and one with no value as null.
  const texts = Object.entries(useRoute().params ?? {}).filter(([, value]) => typeof value === 'string');
  const setParams = (changes: Params) => navigation.dispatch(CommonActions.setParams(changes));
  return [Object.fromEntries(texts) as Params, setParams] as const;
}
