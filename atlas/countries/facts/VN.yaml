language: vietnamese
english: English is common in tourist businesses and limited elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels and smarter restaurants, sometimes with a 3% fee.
  cash: Carry dong for most things. The 20,000 and 500,000 notes look alike.
tipping:
  restaurants: Tips are not expected at local places, and 5 to 10% is welcome in smart ones.
  taxis: Round a taxi fare up.
  hotels: Give a porter 20,000 to 50,000 dong.
emergency: { police: "113", ambulance: "115", fire: "114" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria is limited to some remote forests.
  care: International hospitals in the big cities are good. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is a nhà thuốc. Chains such as Pharmacity and Long Châu are the safest.
  medicines: Carry prescriptions for sedatives and opioids. Drug offences can carry the death penalty.
customs:
  greeting: Say xin chào, greeting the eldest first.
  dining: Dishes are shared. Never stand chopsticks upright in rice.
  dress: Cover shoulders and knees in pagodas.
  shopHours: Shops open daily until late, but much closes for a week at Tết.
  alcohol: The drinking age is 18. Avoid homemade spirits, which can contain methanol.
  smoking: Vapes and heated tobacco are banned.
  manners:
    - Do not criticise the government or Ho Chi Minh.
    - Bargain with a smile, and keep your temper.
safety:
  overview: Violent crime is rare, and traffic and bag snatching are the main risks.
  night: Centres are safe in the evening. Book a ride when it is late.
  tips:
    - Cross the road at a slow, steady pace.
    - Keep your phone away from the kerb.
    - Typhoons flood the central coast from September to November.
advisory:
  score: 2
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/vietnam", asOf: 2026-08 }
transport:
  taxis: Use Grab or Xanh SM, or Mai Linh and Vinasun taxis.
  driving: Traffic keeps to the right. Only the 1968 International Driving Permit is valid, and the alcohol limit is zero.
  trains: Slow sleeper trains link Hanoi and Ho Chi Minh City.
