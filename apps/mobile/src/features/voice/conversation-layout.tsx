import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIDES, type Side } from '../../domain/voice/conversation-sides';
import { RADIUS, SPACING } from '../../ui/theme';
import { LanguageButton } from '../languages/language-button';
import { RecordingMeter } from './recording-meter';
import { SidePanel } from './side-panel';
import { TalkButton } from './talk-button';
import { TurnList } from './turn-list';
import type { TurnControls } from './turn-status';
import type { Conversation } from './use-conversation';
import { useSideRestrictions } from './use-side-restrictions';
import type { RecordingNotice, TurnRecorder } from './use-turn-recorder';
import { VoiceBanners } from './voice-banners';

interface ConversationLayoutProps {
  conversation: Conversation;
  recorder: TurnRecorder;
  controls: TurnControls;
  notice: RecordingNotice | undefined;
  isFaceToFace: boolean;
}

export function ConversationLayout({
  conversation,
  recorder,
  controls,
  notice,
  isFaceToFace,
}: ConversationLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { languages, turns } = conversation;
  const { recording } = recorder;
  const restrictions = useSideRestrictions(languages);

  const renderLanguageButton = (side: Side): ReactNode => (
    <LanguageButton
      key={side}
      title={t(`voice.sideLanguage.${side}`)}
      capability="speech"
      value={languages[side]}
      onChange={(code) => conversation.setLanguage(side, code)}
      isDisabled={recording !== undefined}
      style={isFaceToFace ? styles.panelLanguageButton : styles.fill}
    />
  );
  const renderTalkButton = (side: Side): ReactNode => (
    <TalkButton
      key={`talk-${side}`}
      side={side}
      language={languages[side]}
      recorder={recorder}
      isRestricted={restrictions[side] !== undefined}
      isCompact={isFaceToFace}
    />
  );
  const meter = recording?.startTime ? (
    <RecordingMeter levelStore={recording.levelStore} startTime={recording.startTime} />
  ) : undefined;
  const renderPanel = (side: Side): ReactNode => (
    <SidePanel side={side} conversation={conversation} controls={controls}>
      {recording?.side === side && meter}
      <View style={styles.row}>
        {renderLanguageButton(side)}
        {renderTalkButton(side)}
      </View>
    </SidePanel>
  );
  const banners = (
    <ScrollView style={styles.banners} contentContainerStyle={[styles.bannerContent, !isFaceToFace && styles.inset]}>
      <VoiceBanners
        notice={notice}
        restrictions={restrictions}
        isPermissionDenied={recorder.isPermissionDenied}
        latestStatus={turns[0]?.status}
      />
    </ScrollView>
  );

  return isFaceToFace ? (
    <View style={styles.panels}>
      {renderPanel('B')}
      {banners}
      {renderPanel('A')}
    </View>
  ) : (
    <>
      <View style={styles.fill}>
        <TurnList conversation={conversation} controls={controls} isRecording={recording !== undefined} />
      </View>
      {banners}
      <View style={[styles.inset, styles.footer]}>
        {meter ?? <View style={styles.row}>{SIDES.map(renderLanguageButton)}</View>}
        <View style={styles.row}>{SIDES.map(renderTalkButton)}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { paddingBottom: SPACING.md, gap: SPACING.sm },
  banners: { flexGrow: 0, maxHeight: '35%' },
  bannerContent: { gap: SPACING.sm },
  panels: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  panelLanguageButton: { width: '38%', borderRadius: RADIUS.sheet },
});
