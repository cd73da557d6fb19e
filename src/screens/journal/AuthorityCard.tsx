import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { Box, Button, FeatureCard, Icon, Row, Text } from '../../components/ui';
import { findState } from '../../constants/states';
import { joinDetails } from '../../domain/text';
import { UserError } from '../../domain/UserError';
import { useServices } from '../../hooks/useServices';

/** Names the office that commissions a state's notaries, and opens its page if there is one. */
export function AuthorityCard({ stateCode }: { stateCode: string }): ReactElement {
  const { links } = useServices();
  const { showError } = useToast();
  const {
    name,
    authorityName = 'The office that commissioned you',
    authorityUrl,
  } = findState(stateCode) ?? {};
  return (
    <FeatureCard>
      <Box gap="xs">
        <Text variant="label" color="featureAccent">
          {joinDetails('Your commission', name)}
        </Text>
        <Text variant="figure" color="onFeature">
          Check the rules at the source
        </Text>
        <Text color="onFeatureSecondary">
          Inkroute keeps your records. It can’t tell you what the law requires.
        </Text>
      </Box>
      {authorityUrl ? (
        <Button
          label={authorityName}
          icon="open-in-new"
          variant="featureAccent"
          size="small"
          onPress={() =>
            links
              .openUrl(authorityUrl)
              .catch(() => showError(new UserError('This device couldn’t open its browser.')))
          }
        />
      ) : (
        <Row p="m" borderRadius="input" bg="featureOverlay">
          <Icon name="account-balance" color="featureAccent" />
          <Box flex={1}>
            <Text variant="smallButton" color="onFeature">
              {authorityName}
            </Text>
            <Text variant="caption" color="onFeatureSecondary">
              Ask this office for its current rules.
            </Text>
          </Box>
        </Row>
      )}
    </FeatureCard>
  );
}
