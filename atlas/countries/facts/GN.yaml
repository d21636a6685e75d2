language: french
english: French is the common language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Bring euros or US dollars to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "18", fire: "18", note: Calls may go unanswered. }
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
  alcohol: Alcohol is sold in towns.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
    - Same-sex relations are illegal.
safety:
  overview: Protests in Conakry can turn deadly.
  night: Do not travel after dark.
  tips:
    - Robbers sometimes wear uniforms.
advisory:
  score: 2
  reason: The main concerns are unrest and crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guinea", asOf: 2026-08 }
transport:
  taxis: Hire a driver through your hotel.
  driving: Traffic keeps to the right. Roads are very poor in the rains.
