import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Says that more is loading, beside content that is already usable. */
export function ProgressNote({ message }: { message: string }) {
  return (
    <Row gap="sm" gutter>
      <Spinner />
      <Text variant="caption" color="textTertiary">
        {message}
      </Text>
    </Row>
  );
}
