// Loading the app costs seconds for each test file, so the suites of all screens share this one.
import './screens/account';
import './screens/assistant';
import './screens/bookings';
import './screens/builder';
import './screens/explore';
import './screens/hotels';
import './screens/info';
import './screens/picks';
import './screens/plan';
import './screens/premium';
import './screens/sharing';
import './screens/signIn';
import './screens/trips';
import './screens/reminders';
import './screens/tickets';
import './screens/duringTrip';
import './screens/largeText';
