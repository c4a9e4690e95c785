import {t} from '../translate.js';
import {CourseMap, ProfileCard} from './Course.jsx';
import {Footnote, RaceHeading, RaceMetrics} from './Overview.jsx';
import {Notice} from './parts.jsx';
import {StationList} from './StationList.jsx';

const NextStationCard = ({description}) => (
  <section class="card next-stop" aria-labelledby="next-stop-label">
    <div>
      <h2 id="next-stop-label" class="label">
        {t('lead.next')}
      </h2>
      <b>{description.nextName}</b>
      <p>{description.nextDistance}</p>
    </div>
    <div>
      <p class="label">{t('station.expected')}</p>
      <b>{description.nextTime}</b>
      <p>{description.nextWait}</p>
    </div>
  </section>
);

export const FollowLinkView = ({view: {state}, description}) => (
  <div class="race">
    <section class="hero overview" aria-labelledby="race-name">
      <CourseMap state={state} description={description} />
      <div class="summary">
        <RaceHeading state={state} description={description} />
        <Notice title={description.noticeTitle} text={description.noticeText} />
        <RaceMetrics description={description} />
      </div>
    </section>
    <div class="details">
      {description.nextName && <NextStationCard description={description} />}
      {state.course && <ProfileCard state={state} description={description} />}
      <StationList description={description} />
      <Footnote description={description} />
    </div>
  </div>
);
