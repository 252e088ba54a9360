import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** State that lives in the screen's link, so that it survives a reload. Anyone can type a link: check what is read. */
export function useLinkParams<Name extends string>() {
  type Params = Partial<Record<Name, string>>;
  const navigation = useNavigation();
  const params: Params = useRoute().params ?? {};
  const setParams = (changes: Params) => navigation.dispatch(CommonActions.setParams(changes));
  return [params, setParams] as const;
}
