import type { Contact } from '@halbeej/core/orders/api';
import { formatPhone } from '@halbeej/core/values/digits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CallButton } from './CallButton';

export function ContactRow({
  contact,
  caption,
}: {
  contact: Contact;
  caption?: string;
}): ReactNode {
  return (
    <Row>
      <View style={styles.words}>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {contact.name ? <Text variant="strong">{contact.name}</Text> : null}
        <Text color="muted">{formatPhone(contact.phone)}</Text>
      </View>
      <CallButton {...contact} />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
