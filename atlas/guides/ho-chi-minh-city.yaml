name: Ho Chi Minh City
aka: [Saigon, HCMC, Sài Gòn]
depth: short
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [10.7755, 106.7010]
categories: [city]
tagline: Motorbikes, iced coffee and history
expect: >-
  Saigon is Vietnam's commercial engine, with French boulevards, war museums and a kitchen on every pavement.
  It is hot all year, with afternoon storms from May to November. Cross roads at a steady pace, keep your phone away from the kerb, and expect closures for a week at Tết.
highlights: [A palace frozen in 1975, Incense coils in Chợ Lớn, Broken rice on a plastic stool]
bestMonths: [1, 2, 3, 12]
nights: [2, 4]
climate:
  highC: [32, 33, 34, 35, 34, 33, 32, 32, 32, 32, 32, 31]
  lowC: [22, 23, 25, 26, 26, 25, 25, 25, 25, 24, 24, 23]
  rainDays: [2, 1, 2, 5, 14, 18, 20, 19, 20, 19, 11, 5]
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Grab and Xanh SM cars cost little and fix the fare in advance. One metro line runs north-east from Bến Thành.", links: [[District 1, Củ Chi, taxi, 100], [District 3, Củ Chi, taxi, 95], [Chợ Lớn, Củ Chi, taxi, 100]] }
areas:
  - { name: District 1, at: [10.7760, 106.7000], stay: true, about: "The colonial centre, still known by its old number." }
  - { name: District 3, at: [10.7850, 106.6910], stay: true, about: "Tall trees, villas and cafés." }
  - { name: Chợ Lớn, aka: [Cholon], at: [10.7520, 106.6570], about: "The Chinese trading quarter." }
  - { name: Củ Chi, at: [11.0610, 106.5260], about: "Rubber plantations far to the north-west." }
hubs:
  - { name: Tan Son Nhat Airport, is: airport, code: SGN, at: [10.8160, 106.6640], by: taxi, minutes: 40, how: "Book a car by app. Some international flights are moving to Long Thanh, so check your ticket." }
  - { name: Saigon station, is: station, at: [10.7822, 106.6772], by: taxi, minutes: 18, how: "Trains from the north end three kilometres from the centre." }
dishes:
  - { name: cơm tấm, for: meal, about: "Broken rice with a grilled pork chop and sweet fish sauce." }
  - { name: bánh mì, for: snack, about: "A brittle baguette of pâté, cold cuts and pickles." }
  - { name: cà phê sữa đá, for: drink, diets: [vegetarian], about: "Strong drip coffee over ice and condensed milk." }
sights:
  - { name: War Remnants Museum, is: museum, area: District 3, at: [10.7795, 106.6922], fame: 5, minutes: 120, tags: [history], setting: indoor, price: 1, hours: "07:30-17:30", kids: no,
      why: "The war from the other side", about: "Press photographs and the effects of Agent Orange, shown without softening." }
  - { name: Independence Palace, aka: [Reunification Palace], is: palace, area: District 1, at: [10.7775, 106.6960], fame: 5, minutes: 90, tags: [history, architecture], setting: indoor, price: 1, hours: "08:00-16:00",
      why: "Where a tank ended the war", about: "The president's 1960s rooms and command bunker are unchanged." }
  - { name: Central Post Office, aka: [Saigon Central Post Office], is: landmark, area: District 1, at: [10.7799, 106.6999], fame: 4, minutes: 40, tags: [architecture], setting: indoor, price: 0, hours: "08:00-17:00",
      why: "Send a card from under iron vaults", about: "It faces Notre-Dame, long in scaffolding, with a street of bookstalls alongside." }
  - { name: Bến Thành Market, aka: [Ben Thanh Market], is: market, area: District 1, at: [10.7725, 106.6980], fame: 4, minutes: 50, tags: [shopping, food], setting: indoor, price: 0, hours: "07:30-18:00", best: morning,
      why: "Hard bargaining under the clock tower", about: "Coffee, cloth and noodle counters pack a hall of 1914." }
  - { name: Jade Emperor Pagoda, is: temple, area: District 3, at: [10.7920, 106.6982], fame: 4, minutes: 40, tags: [religion, art], setting: indoor, price: 0, hours: "07:00-17:30",
      why: "Smoke-blackened gods and carved hells", about: "Couples come to this Cantonese temple to pray for children." }
  - { name: Nguyễn Huệ Walking Street, is: square, area: District 1, at: [10.7740, 106.7038], fame: 4, minutes: 60, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Nine floors of cafés in one old block", about: "The boulevard runs from the floodlit town hall to the river." }
  - { name: Thiên Hậu Temple, is: temple, area: Chợ Lớn, at: [10.7532, 106.6612], fame: 4, minutes: 35, tags: [religion, architecture], setting: mixed, price: 0, hours: "07:00-11:30,13:00-16:30",
      why: "Porcelain crowds along the roof", about: "Migrants built it to thank the sea goddess for a safe crossing." }
  - { name: Saigon Skydeck, aka: [Bitexco Financial Tower], is: viewpoint, area: District 1, at: [10.7716, 106.7044], fame: 3, minutes: 50, tags: [views], setting: indoor, price: 1, hours: "09:30-21:30", best: sunset,
      why: "Rivers of headlamps from floor 49", about: "The deck sits just under the tower's jutting helipad." }
  - { name: Museum of Fine Arts, is: gallery, area: District 1, at: [10.7699, 106.6993], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 08:00-17:00",
      why: "Lacquer paintings in a tycoon's house", about: "Tiled floors and stained glass, cooled only by fans." }
  - { name: Bình Tây Market, is: market, area: Chợ Lớn, at: [10.7497, 106.6510], fame: 3, minutes: 50, tags: [local-life, shopping], setting: indoor, price: 0, hours: "07:00-17:00", best: morning,
      why: "Wholesale everything, with no hard sell", about: "Porters hurry round a courtyard with bronze dragons." }
  - { name: Golden Dragon Water Puppets, is: show, area: District 1, at: [10.7763, 106.6925], fame: 3, minutes: 50, tags: [music, art], setting: indoor, price: 2, hours: "Tu,Fr-Su 18:30-19:30", kids: great, book: advised,
      why: "Dragons that splash the front row", about: "Folk tales are acted on a pool to a live band; confirm the day's show." }
  - { name: Tao Đàn Park, is: park, area: District 1, at: [10.7745, 106.6925], fame: 2, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-21:00", kids: great,
      why: "Tai chi under very tall trees", about: "The shadiest place in the centre has a big playground." }
  - { name: Bùi Viện Street, is: nightlife, area: District 1, at: [10.7673, 106.6935], fame: 3, minutes: 60, tags: [nightlife], setting: outdoor, price: 0, hours: "19:00-02:00", best: evening, kids: no,
      why: "Cheap beer at deafening volume", about: "The backpacker strip, closed to cars on weekend nights." }
  - { name: Củ Chi Tunnels, aka: [Cu Chi Tunnels, Bến Đình], is: landmark, area: Củ Chi, at: [11.0610, 106.5260], fame: 4, minutes: 140, tags: [history], setting: outdoor, price: 1, hours: "08:00-16:30", best: morning, effort: moderate, why: "Crawl where the Viet Cong hid", about: "Guides at Bến Đình show trapdoors, kitchens and a length of tunnel widened for visitors." }
eateries:
  - { name: Phở Hòa Pasteur, area: District 3, at: [10.7877, 106.6893], cuisine: [vietnamese], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-22:00", why: "Southern phở with a heap of herbs" }
  - { name: Bánh Mì Huỳnh Hoa, area: District 1, at: [10.7714, 106.6925], cuisine: [vietnamese, sandwiches], price: 1, serves: [lunch, snack], hours: "11:00-21:00", why: "A sandwich heavy enough for two" }
  - { name: Cục Gạch Quán, area: District 3, at: [10.7928, 106.6890], cuisine: [vietnamese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:30", book: advised, why: "Country dishes in an architect's villa" }
  - { name: Bánh Xèo 46A, area: District 3, at: [10.7895, 106.6913], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "Th-Tu 10:30-13:30,16:30-20:30", why: "Crackling pancakes over open flames" }
