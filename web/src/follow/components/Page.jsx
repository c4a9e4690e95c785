import {useEffect} from 'preact/hooks';
import iconUrl from '../../icon.svg';
import {describeRace} from '../describeRace.js';
import ridgeUrl from '../ridge.svg';
import {t} from '../translate.js';
import {FollowLinkView} from './FollowLinkView.jsx';
import {Segments} from './parts.jsx';
import {RaceLinkView} from './RaceLinkView.jsx';

const Message = ({name}) => (
  <section class="hero message">
    <img src={ridgeUrl} alt="" width="400" height="180" />
    <div role="status">
      <h1>{t(`messages.${name}.title`)}</h1>
      <p>{t(`messages.${name}.text`)}</p>
    </div>
  </section>
);

export function Page({view, session, preferences, onPreferencesChange}) {
  const {state, messageName, nowMs, entries} = view;
  const description = state && describeRace(state, preferences, nowMs, entries);
  const title = state?.race.name ?? t(`messages.${messageName}.title`);
  const LinkView = state?.plan ? RaceLinkView : FollowLinkView;
  useEffect(() => {
    document.title = t('page.title', {title});
  }, [title]);

  return (
    <>
      <header class="top-bar">
        <p class="brand">
          <img src={iconUrl} alt="" width="32" height="32" />
          {t('page.brand')}
        </p>
        {state && (
          <Segments
            name="units"
            label={t('units.label')}
            labels={{km: t('units.km'), mi: t('units.mi')}}
            value={preferences.units}
            onChange={units => onPreferencesChange({units})}
          />
        )}
        {description?.isInOtherTimeZone && (
          <Segments
            name="timeZone"
            label={t('timeZone.label')}
            labels={{race: t('timeZone.race'), local: t('timeZone.local')}}
            value={preferences.timeZone}
            onChange={timeZone => onPreferencesChange({timeZone})}
          />
        )}
      </header>
      <main data-signal={description?.signal}>
        {state ? (
          <LinkView view={view} session={session} description={description} />
        ) : (
          <Message name={messageName} />
        )}
      </main>
    </>
  );
}
