import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { useLocale } from '../i18n/useLocale';
import { createLogoSvg } from '../theme/logo';

import { AppText } from './AppText';
import { layout, Row } from './Stack';

export function Logo(): ReactNode {
  const { t } = useLocale();
  return (
    <Row gap="xs" style={layout.inset}>
      <SvgXml xml={createLogoSvg()} width={28} height={28} />
      <AppText variant="title">{t('common.appName')}</AppText>
    </Row>
  );
}
