// One test file, for the same reason as screens.test.ts.
import './services/bookingForm';
import './services/bookingText';
import './services/chat';
import './services/checkoutForm';
import './services/editQueue';
import './services/format';
import './services/http';
import './services/releasedData';
import './services/scheduleText';
import './services/session';
import './services/store';
import './services/tripLibrary';
import './services/changeRows';
import './services/prepareFile';
import './services/tickets';
import './services/tripCache';
import './services/tripDraft';
