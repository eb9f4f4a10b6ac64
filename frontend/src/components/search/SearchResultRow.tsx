import { Text as NativeText } from 'react-native';

import type { SearchResult } from '../../db/search';
import { getRecordText } from '../../domain/recordText';
import { containsSearchWord, createExcerpt } from '../../domain/searchText';
import { joinDetails, MAX_NAME_LENGTH } from '../../domain/text';
import { formatVehicleName } from '../../domain/vehicle';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { createStyles } from '../../theme/createStyles';
import { PartThumbnail } from '../parts/PartThumbnail';
import { RecordThumbnail } from '../RecordThumbnail';
import { Row } from '../Row';

function HighlightedText({ text, searchWords }: { text: string; searchWords: string[] }) {
  const styles = useStyles();
  return text.split(/(\s+)/).map((word, index) =>
    containsSearchWord(word, searchWords) ? (
      <NativeText key={index} style={styles.match}>
        {word}
      </NativeText>
    ) : (
      word
    ),
  );
}

/** Returns the result's title and the other fields that contain a search word that the title lacks. */
function describeMatch({ type, record, part }: SearchResult, searchWords: string[]) {
  const recordText = getRecordText(type, record);
  const title = part?.name ?? recordText.title;
  const candidates =
    type === 'modification'
      ? [recordText.title, ...recordText.details.map((replacedText) => replacedText && `Was ${replacedText}`)]
      : [part?.donor ? formatVehicleName(part.donor) : null, ...recordText.details];

  const excerpts: string[] = [];
  let missingWords =
    type === 'modification' ? searchWords : searchWords.filter((word) => !containsSearchWord(title, [word]));
  for (const candidate of candidates) {
    if (!candidate || !containsSearchWord(candidate, missingWords)) continue;
    excerpts.push(createExcerpt(candidate, missingWords));
    missingWords = missingWords.filter((word) => !containsSearchWord(candidate, [word]));
  }
  return {
    title: title.length > MAX_NAME_LENGTH ? createExcerpt(title, searchWords) : title,
    matchingText: joinDetails(...excerpts),
  };
}

export function SearchResultRow({ result, searchWords }: { result: SearchResult; searchWords: string[] }) {
  const openRecord = useOpenRecord();
  const { type, part, projectName } = result;
  const { title, matchingText } = describeMatch(result, searchWords);
  const box = type === 'part' ? part?.box : null;
  const locationText = joinDetails(type !== 'project' && projectName, box?.name, box?.location);
  return (
    <Row
      testID="search-result"
      leading={type === 'part' && part ? <PartThumbnail part={part} /> : <RecordThumbnail target={result} />}
      title={<HighlightedText text={title} searchWords={searchWords} />}
      subtitle={matchingText && <HighlightedText text={matchingText} searchWords={searchWords} />}
      caption={locationText}
      onPress={() => openRecord(result)}
    />
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  match: { color: colors.primary, fontWeight: typography.row.fontWeight },
}));
