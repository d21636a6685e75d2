language: arabic
english: English is common in Bethlehem and Ramallah.
weekend: [5, 6]
money:
  cards: Cards work in larger West Bank hotels and shops.
  cash: Carry Israeli shekels.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter 5 to 10 shekels.
emergency: { police: "100", ambulance: "101", fire: "102" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Check your polio cover.
  care: Hospitals are short of supplies, and checkpoints delay ambulances.
  pharmacies: West Bank towns have pharmacies. Bring all the medicine that you will need.
customs:
  greeting: Say marhaba, and let a woman offer her hand first.
  dining: Accept the coffee or tea that is offered.
  dress: Cover shoulders and knees.
  shopHours: Shops shut on Fridays, or Sundays in Christian areas.
  alcohol: Alcohol is sold in Bethlehem and Ramallah, but not in most other towns.
  manners:
    - Carry your passport and entry slip, and do not photograph checkpoints.
safety:
  overview: Gaza is a war zone, and raids and settler violence occur in the West Bank.
  night: Do not travel between towns after dark.
  tips:
    - Checkpoints close without warning.
advisory:
  score: 3
  reason: The main concerns are armed conflict and unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Shared yellow taxis link the towns.
  driving: Traffic keeps to the right. Israeli hire cars are usually not insured here.
