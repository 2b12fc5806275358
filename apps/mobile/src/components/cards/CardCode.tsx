import { formatCode, type Card } from '@mohur/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { announceProblem } from '../../lib/announcements';
import { useDevice } from '../../lib/device';
import { goBack } from '../../lib/navigation';
import { colors } from '../../theme';
import { Button, Caption, Column, Inline, Panel, Screen, ScrollBody, Text } from '../ui';

export function CardCode({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { sharePicture } = useDevice();
  const drawing = useRef<Svg | null>(null);

  function share() {
    drawing.current?.toDataURL((picture) =>
      sharePicture('mohur-card.png', picture).catch(() => announceProblem(t('common.shareFailed'))),
    );
  }

  return (
    <Screen
      title={t('cards.code')}
      footer={
        <Inline gap="small">
          <Button fill variant="secondary" icon="share-outline" label={t('common.share')} onPress={share} />
          <Button fill label={t('common.done')} onPress={goBack} />
        </Inline>
      }
    >
      <ScrollBody>
        <Panel>
          <Column gap="tight" centered>
            <Text variant="section" centered>
              {card.customer.displayName}
            </Text>
            <Caption centered>{card.program.name}</Caption>
            <QRCode
              value={card.code}
              size={240}
              quietZone={28}
              color={colors.navy}
              backgroundColor={colors.card}
              getRef={(svg: Svg | null) => void (drawing.current = svg)}
            />
            <Text variant="section" selectable>
              {formatCode(card.cardToken)}
            </Text>
          </Column>
        </Panel>
        <Text color="secondary" centered>
          {t('cards.codeHint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
