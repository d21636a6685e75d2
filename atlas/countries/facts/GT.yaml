language: spanish
english: English is spoken in Antigua's and Atitlán's tourist businesses.
weekend: [6, 7]
money:
  cards: Cards work in tourist towns, sometimes with a fee.
  cash: Carry quetzales, and use cash machines inside banks or shops.
tipping:
  restaurants: Leave 10% unless it is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about 10 quetzales.
emergency: { police: "110", ambulance: "122", fire: "122", note: Tourist assistance is on 1500. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, and malaria in some lowlands.
  care: Private hospitals in the capital are good, and rural care is basic.
  pharmacies: Every town has a farmacia.
customs:
  greeting: Say buenos días to people you pass.
  dining: Say buen provecho on leaving a table.
  dress: Dress modestly in highland villages.
  shopHours: Markets start early, and Chichicastenango's is on Thursday and Sunday.
  alcohol: The drinking age is 18. Sales stop at 1 am.
  manners:
    - Never photograph Maya children without a parent's consent.
safety:
  overview: The main sights are mostly calm, but armed robbery occurs on roads and trails.
  night: Do not travel between towns after dark.
  tips:
    - Climb volcanoes and walk around Lake Atitlán only with a guide.
    - Use tourist shuttles rather than local buses.
advisory:
  score: 2
  reason: The main concerns are violent crime and roadblocks.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guatemala", asOf: 2026-08 }
transport:
  taxis: Use Uber in the capital and Antigua, and do not hail white taxis.
  driving: Traffic keeps to the right. Landslides are common in the rains.
