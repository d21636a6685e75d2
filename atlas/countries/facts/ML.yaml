language: french
english: French and Bambara are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "17", ambulance: "15", fire: "18" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Ask after the family before anything else.
  dining: Eat and pass food with your right hand.
  dress: Cover shoulders and knees.
  shopHours: Shops pause for Friday prayers.
  alcohol: Alcohol is sold in Bamako.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal.
safety:
  overview: Armed groups attack and kidnap across the country, including near Bamako.
  night: Do not go out after dark.
  tips:
    - Blockades cause fuel shortages.
advisory:
  score: 4
  reason: The main concerns are terrorism and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mali", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Roads out of Bamako are unsafe.
