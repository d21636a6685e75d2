language: spanish
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "114", ambulance: "115", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Have the yellow fever vaccine, and carry the certificate.
  care: Care is limited. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Malabo and Bata.
customs:
  greeting: Shake hands and say buenos días.
  dining: Avoid bushmeat.
  dress: Dress neatly, and avoid camouflage.
  shopHours: Shops close for a siesta and on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Criticising the president or photographing official buildings leads to arrest.
safety:
  overview: Violent crime is uncommon, but police checks are frequent.
  night: Take a taxi after dark.
  tips:
    - You may need a permit to leave Malabo or Bata.
advisory:
  score: 2
  reason: The main concerns are crime and arbitrary police checks.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/equatorial-guinea", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the right. Carry passport copies for checkpoints.
