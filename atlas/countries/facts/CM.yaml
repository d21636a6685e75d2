language: french
english: French is the main language, and English that of the two western regions.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "119", fire: "118", note: "If there is no answer, try 112." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Private clinics in Douala and Yaoundé are adequate. Take insurance that covers a medical flight out.
  pharmacies: Use licensed pharmacies rather than street sellers.
customs:
  greeting: Shake hands, greeting elders first.
  dining: Eat and pass food with your right hand.
  dress: Dress modestly in the north.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Same-sex relations are illegal.
    - Carry your passport for police checks.
safety:
  overview: Avoid the Far North, the North-West, the South-West and the borders.
  night: Do not walk after dark.
  tips:
    - Stay away from political gatherings.
advisory:
  score: 2
  reason: The main concerns are crime and regional conflict.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cameroon", asOf: 2026-08 }
transport:
  taxis: Hire a whole taxi rather than sharing.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
