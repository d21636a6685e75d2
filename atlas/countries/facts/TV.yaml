english: English is widely understood.
weekend: [6, 7]
money:
  cards: Do not count on using a card.
  cash: Bring Australian dollars in cash.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or boiled rainwater.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: There is one small hospital. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say talofa.
  dining: Wait for grace before eating.
  dress: Cover shoulders and knees.
  shopHours: Most shops shut on Sundays.
  alcohol: Alcohol is sold in a few shops and bars on Funafuti.
  manners:
    - Stop and keep quiet during evening prayers.
    - Sex between men is illegal.
safety:
  overview: Crime is rare.
  night: Dogs roam at night.
  tips:
    - Leave the runway when the siren sounds.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tuvalu", asOf: 2026-08 }
transport:
  taxis: Most visitors hire a motorbike.
  driving: Traffic keeps to the left. Roads flood at very high tides.
