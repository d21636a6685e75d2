language: french
english: French and Arabic are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "17", ambulance: "22514242", fire: "18", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Have the yellow fever vaccine, and carry the certificate.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Let a woman offer her hand first.
  dining: Eat and pass food with your right hand.
  dress: Cover arms and legs.
  shopHours: Shops pause for Friday prayers.
  alcohol: Alcohol is sold in the capital and the south.
  manners:
    - Photography needs a permit.
    - Same-sex relations are illegal.
safety:
  overview: All border regions and Lake Chad are very dangerous.
  night: Do not walk after dark.
  tips:
    - You need a permit to leave N'Djamena.
advisory:
  score: 3
  reason: The main concerns are terrorism and violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/chad", asOf: 2026-08 }
transport:
  taxis: Use only a driver whom you know.
  driving: Traffic keeps to the right. Travel in convoy outside the capital.
