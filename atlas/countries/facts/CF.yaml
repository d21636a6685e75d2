language: french
english: Sango and French are spoken, and little English.
weekend: [6, 7]
money:
  cards: Cards almost never work.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "1220", fire: "118", note: Calls may go unanswered. }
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
  shopHours: Shops close before dark.
  alcohol: Beer is sold in towns.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Armed groups operate in most areas outside Bangui.
  night: Do not go out after dark.
  tips:
    - Reach Dzanga-Sangha by air.
advisory:
  score: 4
  reason: The main concerns are armed conflict and violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/central-african-republic", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Ambushes are common.
