import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { Box, Button, Row, Sheet, Text } from '../../components/ui';
import { extendSignature } from '../../domain/journal/signature';
import { SignatureImage } from './SignatureImage';

interface SignatureSheetProps {
  signerName: string;
  onSign(path: string): void;
  onClose(): void;
}

/** It fills the screen, so the signer who holds the phone sees nobody else's details. */
export function SignatureSheet(props: SignatureSheetProps): ReactElement {
  const navigation = useNavigation();
  // On iOS, a stroke to the right would otherwise start the swipe back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return (
    <Sheet title="Sign the journal" onClose={props.onClose} isFullHeight>
      <SignaturePad {...props} />
    </Sheet>
  );
}

function SignaturePad({ signerName, onSign, onClose }: SignatureSheetProps): ReactElement {
  const [path, setPath] = useState('');
  const padWidthRef = useRef(1);

  function drawTouch({ nativeEvent }: GestureResponderEvent, startsStroke: boolean): void {
    const touch = {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
      padWidth: padWidthRef.current,
      startsStroke,
    };
    setPath(currentPath => extendSignature(currentPath, touch));
  }

  function acceptSignature(): void {
    onSign(path);
    onClose();
  }

  return (
    <Box flex={1} width="100%" maxWidth={560} alignSelf="center" justifyContent="center" p="l" gap="l">
      <Box>
        <Text variant="title" textAlign="center" numberOfLines={2}>
          {signerName.trim() || 'Signer'}
        </Text>
        <Text color="textSecondary" textAlign="center">
          Sign in the box with your finger.
        </Text>
      </Box>
      <Box
        testID="signature-pad"
        style={styles.pad}
        onLayout={event => (padWidthRef.current = event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => drawTouch(event, true)}
        onResponderMove={event => drawTouch(event, false)}
      >
        <SignatureImage path={path} />
        <Box position="absolute" left="8%" right="8%" bottom="22%" height={1} bg="ink" opacity={0.25} />
      </Box>
      <Row>
        <Button label="Clear" variant="secondary" isDisabled={path === ''} onPress={() => setPath('')} />
        <Button label="Use signature" isFlexible isDisabled={path === ''} onPress={acceptSignature} />
      </Row>
    </Box>
  );
}

// A touch's location is relative to the view that it hits, so the drawing inside must not receive it.
const styles = StyleSheet.create({ pad: { pointerEvents: 'box-only' } });
