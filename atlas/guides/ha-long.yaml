name: Ha Long
aka: [Hạ Long, Halong Bay, Ha Long Bay]
depth: short
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [20.9540, 107.0400]
categories: [adventure, beach]
rhythm: nature
tagline: Limestone islands by the thousand
expect: >-
  The point of Ha Long is the bay, seen from a day boat or, better, an overnight one; the town is a sprawl of new hotels.
  Boats follow fixed routes, so the main caves are crowded and there is litter in the water. Winter is cool and misty, and storms cancel sailings from July to September, so choose a well-run operator and heed the forecast.
highlights: [Sailing between the karsts, The chambers of Sửng Sốt Cave, Squid cakes with sticky rice]
bestMonths: [4, 5, 10, 11]
nights: [1, 2]
climate:
  highC: [19, 20, 22, 27, 31, 32, 32, 31, 31, 29, 25, 21]
  lowC: [14, 15, 18, 21, 25, 26, 26, 26, 25, 22, 19, 15]
  rainDays: [4, 5, 7, 7, 9, 13, 14, 16, 12, 7, 4, 3]
transport: { mode: taxi, kmh: 32, accessMinutes: 8, advice: "Use metered or app taxis on land. Cruises leave from either Tuần Châu or the international port in Bãi Cháy, so check which, and bring your passport." }
areas:
  - { name: Bãi Cháy, at: [20.9540, 107.0450], stay: true, about: "The hotel side, west of the bridge." }
  - { name: Hòn Gai, at: [20.9510, 107.0850], about: "The old coal port where residents live." }
  - { name: Tuần Châu, at: [20.9250, 106.9900], about: "A marina island at the end of a causeway." }
hubs:
  - { name: Hanoi Noi Bai Airport, is: airport, code: HAN, at: [21.2180, 105.7930], by: car, minutes: 170, how: "Book a car or shared limousine van by the expressway." }
  - { name: Cat Bi Airport, is: airport, code: HPH, at: [20.8220, 106.7240], by: taxi, minutes: 55, how: "Haiphong's airport is the nearest with frequent domestic flights." }
dishes:
  - { name: chả mực, for: meal, about: "Hand-pounded squid patties, fried and eaten with rice rolls." }
  - { name: bún bề bề, for: meal, about: "Noodle soup with mantis shrimp." }
  - { name: pearl yoghurt, for: snack, about: "Frozen yoghurt with warm tapioca in coconut milk." }
sights:
  - { name: Ha Long Bay day cruise, is: boat, area: Tuần Châu, at: [20.9215, 106.9880], fame: 5, minutes: 390, tags: [nature, views, adventure], setting: mixed, price: 3, hours: "11:00-17:45", book: required, effort: moderate, kids: great,
      why: "Karsts, a great cave and a kayak", about: "The six-hour route calls at Sửng Sốt Cave, Luồn lagoon and the lookout on Ti Tốp." }
  - { name: Thiên Cung Cave cruise, is: boat, area: Bãi Cháy, at: [20.9520, 107.0570], fame: 3, minutes: 240, tags: [nature, views], setting: mixed, price: 2, hours: "07:30-17:00", effort: moderate,
      why: "The short route, for half a day", about: "Shared boats visit a floodlit grotto and the Fighting Cocks rocks." }
  - { name: Quảng Ninh Museum, is: museum, area: Hòn Gai, at: [20.9487, 107.0975], fame: 4, minutes: 80, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 08:00-12:00,13:00-17:00", kids: great,
      why: "A black glass block with a mine inside", about: "Whale bones, sailing junks and the story of local coal." }
  - { name: Queen Cable Car and Sun Wheel, is: ride, area: Bãi Cháy, at: [20.9560, 107.0510], fame: 4, minutes: 120, tags: [views], setting: mixed, price: 2, hours: "Sa,Su 14:00-18:00; May-Aug 14:00-19:00", best: sunset, kids: great,
      why: "Double-deck cabins over the strait", about: "They end at a hilltop big wheel, with fewer running days out of season." }
  - { name: Bãi Cháy Beach, is: beach, area: Bãi Cháy, at: [20.9490, 107.0450], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Imported sand facing the islands", about: "Better for a stroll than a swim." }
  - { name: Hạ Long Market, is: market, area: Hòn Gai, at: [20.9490, 107.0830], fame: 3, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "06:30-17:30", best: morning,
      why: "Squid cakes pounded in front of you", about: "The night's catch is landed just behind the hall." }
  - { name: Long Tiên Pagoda, is: temple, area: Hòn Gai, at: [20.9505, 107.0805], fame: 3, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "07:00-17:30",
      why: "Incense at the foot of Poem Mountain", about: "It honours both the Buddha and the general who beat the Mongols." }
  - { name: Hòn Gai seafront, is: viewpoint, area: Hòn Gai, at: [20.9465, 107.0920], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "The closest karsts to dry land", about: "A broad promenade follows Trần Quốc Nghiễn Road." }
  - { name: Trần Quốc Nghiễn Temple, is: temple, area: Hòn Gai, at: [20.9485, 107.0755], fame: 2, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "07:00-17:30",
      why: "The boatmen's shrine under the cliff", about: "It is dedicated to a 13th-century prince who guarded this coast." }
  - { name: Tuần Châu Beach, is: beach, area: Tuần Châu, at: [20.9270, 106.9980], fame: 2, minutes: 70, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Somewhere to wait for your boat", about: "A man-made strand that is nearly empty on weekdays." }
eateries:
  - { name: Hồng Hạnh 3, area: Bãi Cháy, at: [20.9575, 107.0570], cuisine: [seafood, vietnamese], price: 2, serves: [lunch, dinner], hours: "10:00-22:00", why: "Big family tables on Hạ Long Road" }
  - { name: Cua Vàng, area: Bãi Cháy, at: [20.9520, 107.0190], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "10:00-22:00", why: "Crab hotpot in earthenware" }
  - { name: Bánh Cuốn Gốc Bàng, area: Hòn Gai, at: [20.9525, 107.0815], cuisine: [vietnamese], price: 1, serves: [breakfast], hours: "06:30-11:00", why: "Rice rolls with squid cake" }
