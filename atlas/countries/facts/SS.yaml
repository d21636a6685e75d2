english: English is official, and Juba Arabic is widely spoken.
weekend: [6, 7]
money:
  cards: Cards almost never work.
  cash: Bring new US dollar notes.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "999", ambulance: "999", fire: "999", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Shake hands with everyone.
  dining: Eat and pass food with your right hand.
  dress: Dress modestly.
  shopHours: Shops close before dark.
  alcohol: Beer is sold in towns.
  manners:
    - Taking photographs without a permit leads to arrest.
    - Same-sex relations are illegal.
safety:
  overview: Fighting and armed robbery occur across the country.
  night: Do not go out after dark.
  tips:
    - Landmines remain.
advisory:
  score: 4
  reason: The main concerns are armed conflict and violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/south-sudan", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Ambushes are common outside Juba.
