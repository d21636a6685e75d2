language: portuguese
english: Creole is the everyday language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Cards are rarely accepted.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "119", fire: "118", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Shake hands with everyone present.
  dining: Eat and pass food with your right hand.
  dress: Dress modestly.
  shopHours: Shops close for lunch.
  alcohol: Cashew wine is the local drink.
  manners:
    - Some Bijagós islands are sacred, so ask before landing.
safety:
  overview: Coups and unrest come with little warning.
  night: Streets are unlit, so stay in after dark.
  tips:
    - Landmines remain in some rural areas.
advisory:
  score: 2
  reason: The main concerns are political instability and crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guinea-bissau", asOf: 2026-08 }
transport:
  taxis: Taxis are blue and white. Agree the fare before you get in.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
