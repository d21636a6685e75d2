english: English is understood on Tarawa.
weekend: [6, 7]
money:
  cards: Cards are rarely accepted.
  cash: Bring Australian dollars in cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "192", ambulance: "194", fire: "193" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say mauri.
  dining: Guests eat first at a feast.
  dress: Cover shoulders and knees, even to swim.
  shopHours: Most shops shut on Sundays.
  alcohol: Some outer islands are dry.
  manners:
    - Sit down on entering a meeting house.
    - Sex between men is illegal.
safety:
  overview: Crime is low, but help is far away.
  night: Avoid dogs and drunks at night.
  tips:
    - South Tarawa's lagoon is too polluted for swimming.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kiribati", asOf: 2026-08 }
transport:
  taxis: Minibuses take the place of taxis.
  driving: Traffic keeps to the left. Causeways flood at high tide.
