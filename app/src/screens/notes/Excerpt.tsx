import { matchesSearch } from '@walkboard/domain/text';
import { Text } from '@/components/Text';

const WORDS_BEFORE = 6;
const MOST_WORDS = 60;

/** The part of a text where the search first matched, with the matching words in bold. */
export function Excerpt({ text, typed }: { text: string; typed: string }) {
  const sought = typed.split(/\s+/).filter(Boolean);
  const isHit = (word: string) => sought.some((part) => matchesSearch(word, part));
  const words = text.split(/\s+/);
  const firstHit = words.findIndex(isHit);
  const from = firstHit > 2 * WORDS_BEFORE ? firstHit - WORDS_BEFORE : 0;
  return (
    <Text lines={4}>
      {from > 0 && '… '}
      {words.slice(from, from + MOST_WORDS).map((word, index) =>
        isHit(word) ? (
          <Text key={index} variant="strong" color="accent">
            {word}{' '}
          </Text>
        ) : (
          `${word} `
        ),
      )}
    </Text>
  );
}
