language: french
english: French and Lingala are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "118", fire: "118", note: There is no reliable ambulance service. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are reliable only in the two main cities.
customs:
  greeting: Shake hands and say mbote.
  dining: Avoid bushmeat.
  dress: People dress smartly.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: Brazzaville is fairly calm, but the Pool region and northern border are risky.
  night: Take a taxi after dark.
  tips:
    - Avoid Pointe-Noire's empty beaches.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Taxis are green in Brazzaville. Agree the fare before you get in.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
