language: spanish
english: English is spoken in resorts and little elsewhere.
weekend: [6, 7]
money:
  cards: Cards from US banks do not work, and others fail often.
  cash: Bring all your money in small euro or US dollar notes.
tipping:
  restaurants: Leave about 10% in cash.
  taxis: An agreed taxi fare needs no tip.
  hotels: Leave a dollar or two a day for hotel staff.
emergency: { police: "106", ambulance: "104", fire: "105" }
health:
  isTapWaterSafe: false
  water: Drink bottled water, and bring a filter in case it runs out.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue, chikungunya and Oropouche occur, so use repellent.
  care: Health insurance is required, and hospitals lack supplies.
  pharmacies: Pharmacies are nearly empty, so bring even painkillers.
customs:
  greeting: Friends kiss once on the cheek.
  dining: Private restaurants, called paladares, are better stocked than state ones.
  dress: Dress is light and casual.
  shopHours: Hours depend on power and stock.
  alcohol: Rum is sold everywhere, but buy sealed bottles.
  smoking: Vapes may not be brought in.
  manners:
    - Ask who is el último to join a queue.
    - Do not photograph police or protests, or bring a drone.
safety:
  overview: Violent crime is uncommon, but blackouts and shortages disrupt everything, including flights.
  night: Streets are very dark in power cuts, so carry a torch.
  tips:
    - Street money changers and cigar sellers often cheat.
    - Hurricane season runs from June to November.
advisory:
  score: 3
  reason: The main concerns are shortages of fuel, power, food and medicine.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cuba", asOf: 2026-08 }
transport:
  taxis: Have your host book a taxi, and agree the fare.
  driving: Traffic keeps to the right. Fuel is very hard to find.
  trains: Trains are unreliable, so book Víazul coaches online.
