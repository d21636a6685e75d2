name: Hanoi
aka: [Hà Nội, Ha Noi]
depth: full
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [21.0320, 105.8510]
categories: [city]
tagline: Lakes, scooters and pavement noodles
expect: >-
  Hanoi lives outdoors on low plastic stools, in a tangle of guild streets next to French boulevards and the monuments of the revolution.
  The centre is walkable, but pavements are blocked and scooters do not stop, so cross slowly at a steady pace.
  Winter is grey, chilly and often badly polluted, and summer is hot and stormy. Carry cash, and expect most things to shut for several days at Tet.
highlights:
  - Early morning around Hoan Kiem Lake
  - Pho, bun cha and egg coffee in the Old Quarter
  - The courtyards of the Temple of Literature
  - Water puppets with a live band
  - A rowing boat through the caves of Ninh Binh
bestMonths: [3, 4, 10, 11]
nights: [2, 4]
climate:
  highC: [20, 21, 24, 28, 32, 34, 33, 33, 32, 29, 26, 22]
  lowC: [15, 16, 19, 22, 25, 27, 27, 26, 25, 23, 20, 16]
  rainDays: [4, 5, 8, 8, 12, 13, 15, 15, 11, 8, 5, 4]
transport:
  mode: taxi
  kmh: 17
  accessMinutes: 8
  advice: >-
    Walk the Old Quarter and use the Grab or Xanh SM apps for anything further, which fixes the fare beforehand.
    The two metro lines miss the main sights. Roads around Hoan Kiem Lake close to traffic from Friday evening to Sunday night.
areas:
  - { name: Old Quarter, aka: [Phố cổ, 36 Streets], at: [21.0350, 105.8500], stay: true, about: "Narrow, noisy trading streets with most of the small hotels." }
  - { name: Hoan Kiem, aka: [Hoàn Kiếm], at: [21.0288, 105.8520], stay: true, about: "The lake shore and the lanes around the cathedral." }
  - { name: French Quarter, at: [21.0230, 105.8530], stay: true, about: "Wider, calmer streets of ochre villas and embassies." }
  - { name: Ba Dinh, aka: [Ba Đình], at: [21.0340, 105.8370], about: "The seat of government, on the site of the old citadel." }
  - { name: West Lake, aka: [Tây Hồ, Truc Bach], at: [21.0520, 105.8330], stay: true, about: "Pagodas and foreigners' cafés around the largest lake." }
  - { name: Cau Giay, aka: [Cầu Giấy], at: [21.0370, 105.8040], about: "Universities and high-rises to the west." }
  - { name: Tay Mo, at: [21.0100, 105.7530], about: "New suburbs along the Thang Long highway." }
hubs:
  - { name: Noi Bai International Airport, is: airport, code: HAN, at: [21.2187, 105.7925], by: taxi, minutes: 50, how: "Book a car by app and check its number plate, or take bus 86 to the Old Quarter." }
  - { name: Hanoi railway station, aka: [Ga Hà Nội], is: station, at: [21.0243, 105.8412], by: taxi, minutes: 15, how: "The main entrance is on Le Duan; some northern trains use the Tran Quy Cap side." }
dishes:
  - { name: pho bo, for: meal, about: "Beef and flat rice noodles in clear broth, plainer here than in the south and eaten at breakfast." }
  - { name: bun cha, for: meal, about: "Charred pork patties in a bowl of sweet fish sauce, with noodles and herbs to dip." }
  - { name: cha ca, for: meal, about: "Turmeric catfish sizzled at the table with heaps of dill." }
  - { name: banh cuon, for: meal, about: "Steamed rice sheets rolled round minced pork and wood-ear mushroom." }
  - { name: banh mi, for: snack, about: "A light baguette with pâté, pork and cucumber." }
  - { name: egg coffee, for: drink, diets: [vegetarian], about: "Strong coffee under yolk whipped with condensed milk." }
  - { name: bia hoi, for: drink, about: "Weak, very cheap draught beer delivered fresh each day." }
sights:
  - { name: Old Quarter streets, aka: [Hang Bac, Hang Ma], is: quarter, area: Old Quarter, at: [21.0345, 105.8500], fame: 5, minutes: 110, tags: [local-life, shopping, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A street for every trade", about: "Tinsmiths still hammer on Hang Thiec, herbalists weigh on Lan Ong, and Hang Ma sells paper offerings." }
  - { name: Hoan Kiem Lake, aka: [Hồ Hoàn Kiếm, Sword Lake], is: park, area: Hoan Kiem, at: [21.0288, 105.8525], fame: 5, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: false, kids: great,
      why: "A shady lap of the Turtle Tower", about: "The city exercises at dawn around the water where a king is said to have returned a magic sword." }
  - { name: Temple of Literature, aka: [Văn Miếu], is: temple, area: Ba Dinh, at: [21.0275, 105.8355], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "Vietnam's first university", about: "Five walled courts founded in 1070, with graduates' names on slabs carried by stone turtles." }
  - { name: Ho Chi Minh Mausoleum, aka: [Lăng Bác, Ba Dinh Square], is: landmark, area: Ba Dinh, at: [21.0368, 105.8347], fame: 4, minutes: 70, tags: [history], setting: mixed, price: 0, hours: "Tu-Th,Sa,Su 07:30-10:30; Nov-Mar Tu-Th,Sa,Su 08:00-11:00", best: morning, kids: dull,
      why: "File past the embalmed president", about: "White-uniformed guards keep the line moving in silence, and knees and shoulders must be covered.", tip: "It shuts for about two months each summer or autumn, on dates that change." }
  - { name: Hoa Lo Prison, aka: [Hỏa Lò, Hanoi Hilton], is: museum, area: French Quarter, at: [21.0254, 105.8465], fame: 4, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "08:00-17:00", kids: dull,
      why: "French shackles and a guillotine", about: "The colonial jail dwells on its Vietnamese inmates and gives a rosy account of the American pilots held later." }
  - { name: Thang Long Water Puppet Theatre, is: show, area: Hoan Kiem, at: [21.0317, 105.8534], fame: 4, minutes: 60, tags: [music, art], setting: indoor, price: 1, hours: "18:15-19:30,19:45-21:00", best: evening, kids: great, book: advised,
      why: "Dragons and farmers on a pond", about: "Puppeteers stand waist-deep behind a screen to work a rice-village art form." }
  - { name: Vietnam Museum of Ethnology, is: museum, area: Cau Giay, at: [21.0405, 105.7986], fame: 4, minutes: 135, tags: [history, architecture, local-life], setting: mixed, price: 1, hours: "Tu-Su 08:30-17:30", kids: great,
      why: "Climb into highland longhouses", about: "Galleries on 54 peoples open on to a garden of full-size homes built by villagers." }
  - { name: Imperial Citadel of Thang Long, aka: [Hoàng thành Thăng Long], is: castle, area: Ba Dinh, at: [21.0340, 105.8395], fame: 4, minutes: 95, tags: [history], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "Royal gates above a wartime bunker", about: "Dragon steps and excavated palaces share the grounds with General Giap's command rooms." }
  - { name: Ngoc Son Temple, aka: [Đền Ngọc Sơn, Temple of the Jade Mountain], is: temple, area: Hoan Kiem, at: [21.0307, 105.8526], fame: 4, minutes: 35, tags: [religion, history], setting: mixed, price: 1, hours: "08:00-18:00",
      why: "A red bridge to an island shrine", about: "Two of the lake's giant turtles are preserved in a side room." }
  - { name: Tran Quoc Pagoda, aka: [Chùa Trấn Quốc], is: temple, area: West Lake, at: [21.0479, 105.8369], fame: 4, minutes: 35, tags: [religion, views], setting: outdoor, price: 0, hours: "08:00-11:30,13:30-16:00",
      why: "Eleven brick tiers over the water", about: "Hanoi's oldest Buddhist foundation was moved to this islet in 1615." }
  - { name: "St Joseph's Cathedral", aka: [Nhà thờ Lớn], is: church, area: Hoan Kiem, at: [21.0287, 105.8492], fame: 4, minutes: 25, tags: [religion, architecture], setting: mixed, price: 0, hours: "Mo-Sa 08:00-11:00,14:00-17:00; Su 14:00-15:30",
      why: "Notre-Dame in weathered grey", about: "The twin towers of 1886 face a square of lemon-tea drinkers; go in by the side door." }
  - { name: "Vietnamese Women's Museum", is: museum, area: French Quarter, at: [21.0235, 105.8516], fame: 3, minutes: 80, tags: [history, local-life], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "Brides, street sellers and guerrillas", about: "Personal stories and costumes, well captioned in English." }
  - { name: Ta Hien Street, aka: [Beer Street, Bia Hoi Corner], is: nightlife, area: Old Quarter, at: [21.0347, 105.8521], fame: 3, minutes: 70, tags: [nightlife], setting: outdoor, price: 1, hours: "17:00-24:00", best: evening, kids: no,
      why: "Beer on stools from wall to wall", about: "Tables close the lane almost completely by nine." }
  - { name: "Ho Chi Minh's Stilt House", aka: [Presidential Palace Historical Site], is: museum, area: Ba Dinh, at: [21.0383, 105.8333], fame: 3, minutes: 50, tags: [history, nature], setting: outdoor, price: 1, hours: "08:00-11:00,13:30-16:00; Mo,Fr 08:00-11:00",
      why: "Two rooms beside a carp pond", about: "He chose this wooden house over the governor's yellow palace in the same grounds." }
  - { name: One Pillar Pagoda, aka: [Chùa Một Cột], is: temple, area: Ba Dinh, at: [21.0359, 105.8336], fame: 3, minutes: 20, tags: [religion, architecture], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "A shrine shaped like a lotus", about: "First raised in 1049 in thanks for an heir, and rebuilt after it was blown up in 1954.", daylight: true }
  - { name: Vietnam Fine Arts Museum, aka: [Vietnam National Museum of Fine Arts], is: gallery, area: Ba Dinh, at: [21.0306, 105.8370], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 08:30-17:00",
      why: "Paintings in lacquer and eggshell", about: "Pagoda carvings and 20th-century work on silk fill a former girls' boarding house." }
  - { name: Dong Xuan Market, aka: [Chợ Đồng Xuân], is: market, area: Old Quarter, at: [21.0381, 105.8495], fame: 3, minutes: 45, tags: [shopping, food, local-life], setting: indoor, price: 0, hours: "07:00-17:30", best: morning,
      why: "Bales of cloth and dried shrimp", about: "A wholesale hall with a French façade and an alley of noodle stalls along one side." }
  - { name: Long Bien Bridge, aka: [Cầu Long Biên], is: landmark, area: Old Quarter, at: [21.0405, 105.8510], fame: 3, minutes: 50, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, daylight: true, kids: dull,
      why: "Bombed, patched and still in use", about: "Trains and scooters cross the Red River on rusting spans of 1902.", tip: "The footway is narrow and has gaps, so go only as far as feels comfortable." }
  - { name: Opera House and French Quarter, aka: [Hanoi Opera House], is: quarter, area: French Quarter, at: [21.0243, 105.8570], fame: 3, minutes: 50, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The showpieces of French Indochina", about: "A short walk takes in the fronts of the 1911 theatre, the Metropole hotel and the State Bank." }
  - { name: National Museum of History, aka: [National Museum of Vietnamese History], is: museum, area: French Quarter, at: [21.0246, 105.8597], fame: 3, minutes: 80, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 08:00-12:00,13:30-17:00",
      why: "Bronze drums and Cham dancers", about: "Archaeology in an ochre building of 1932 that blends French and Vietnamese forms." }
  - { name: Weekend Night Market, is: market, area: Old Quarter, at: [21.0330, 105.8512], fame: 3, minutes: 60, tags: [shopping, food], setting: outdoor, price: 0, hours: "Fr-Su 19:00-23:00", best: evening, kids: great,
      why: "The Old Quarter without scooters", about: "Stalls run north from Hang Dao, and folk musicians play on side corners." }
  - { name: Quan Thanh Temple, aka: [Đền Quán Thánh], is: temple, area: West Lake, at: [21.0430, 105.8365], fame: 3, minutes: 25, tags: [religion, history], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "A four-tonne god in black bronze", about: "The Taoist guardian of the north was cast in 1677." }
  - { name: Lotte Center observation deck, aka: [Lotte Center Hanoi], is: viewpoint, area: Cau Giay, at: [21.0322, 105.8126], fame: 3, minutes: 55, tags: [views], setting: indoor, price: 1, hours: "09:30-22:00", best: sunset,
      why: "Count the lakes from floor 65", about: "Glass boxes jut from the tower, though haze often shortens the view." }
  - { name: Heritage House, aka: [87 Ma May], is: museum, area: Old Quarter, at: [21.0345, 105.8536], fame: 2, minutes: 25, tags: [architecture, history], setting: indoor, price: 1, hours: "08:30-17:00",
      why: "Inside a merchant's tube house", about: "A narrow shopfront hides timber rooms and two light wells." }
  - { name: Bach Ma Temple, aka: [Đền Bạch Mã], is: temple, area: Old Quarter, at: [21.0358, 105.8511], fame: 2, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Tu-Su 08:00-11:00,14:00-17:00",
      why: "A white horse among red lacquer", about: "It honours the animal whose hoofprints showed a king where to build his walls." }
  - { name: Ho Chi Minh Museum, is: museum, area: Ba Dinh, at: [21.0356, 105.8326], fame: 2, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Tu-Th,Sa,Su 08:00-12:00,14:00-16:30", kids: dull,
      why: "A life told in Soviet symbolism", about: "Documents alternate with puzzling installations, among them a giant bowl of fruit." }
  - { name: Phung Hung murals, is: landmark, area: Old Quarter, at: [21.0383, 105.8468], fame: 2, minutes: 20, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Old Hanoi painted on railway arches", about: "Korean and Vietnamese artists filled the viaduct with trams, flower sellers and calligraphers." }
  - { name: O Quan Chuong, aka: [Old East Gate], is: landmark, area: Old Quarter, at: [21.0372, 105.8521], fame: 2, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The last of the town gates", about: "Traffic still squeezes under a brick arch first built in 1749." }
  - { name: Tay Ho Temple, aka: [Phủ Tây Hồ], is: temple, area: West Lake, at: [21.0551, 105.8196], fame: 2, minutes: 45, tags: [religion, local-life], setting: mixed, price: 0, hours: "06:00-18:30",
      why: "Towers of fruit for the Mother Goddess", about: "A lakeside shrine approached past prayer scribes and shrimp-fritter stalls." }
  - { name: Truc Bach Lake, aka: [Hồ Trúc Bạch], is: park, area: West Lake, at: [21.0460, 105.8385], fame: 2, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Flame trees between two lakes", about: "A café-lined circuit passes the marker where John McCain was pulled from the water in 1967." }
  - { name: Quang Ba Flower Market, is: market, area: West Lake, at: [21.0690, 105.8275], fame: 2, minutes: 35, tags: [local-life, nature], setting: mixed, price: 0, hours: "02:00-11:00", best: morning,
      why: "Roses loaded high on motorbikes", about: "Growers sell through the small hours, and only a few stalls last beyond breakfast." }
  - { name: Vietnam Military History Museum, is: museum, area: Tay Mo, at: [21.0103, 105.7540], fame: 3, minutes: 130, tags: [history], setting: mixed, price: 1, hours: "Tu-Th,Sa,Su 08:00-16:30",
      why: "MiGs and the tank from Saigon's gates", about: "The army's collection moved from the citadel to this enormous building in 2024." }
  - { name: Huu Tiep Lake, aka: [B-52 Lake], is: landmark, area: Ba Dinh, at: [21.0380, 105.8271], fame: 2, minutes: 25, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Bomber wreckage in a village pond", about: "Part of a B-52 lies where it fell in December 1972, deep in the lanes of Ngoc Ha." }
  - { name: Thong Nhat Park, aka: [Reunification Park], is: park, area: French Quarter, at: [21.0165, 105.8440], fame: 2, minutes: 55, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great,
      why: "Space for children to run", about: "Volunteers dug the lake and planted the trees, among which are shuttlecock courts and small rides." }
  - { name: Lotte World Aquarium Hanoi, is: aquarium, area: West Lake, at: [21.0760, 105.8125], fame: 2, minutes: 90, tags: [animals], setting: indoor, price: 2, hours: "10:00-21:00", kids: great,
      why: "Rays and penguins for a wet day", about: "A large curved tank and a tunnel in the basement of the West Lake mall." }
  - { name: Binh Minh Jazz Club, is: nightlife, area: French Quarter, at: [21.0238, 105.8585], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 1, hours: "20:30-23:30", best: evening, kids: no,
      why: "A saxophonist's club behind the opera", about: "Quyen Van Minh learned jazz from the radio, and his pupils play here from nine." }
  - { name: Hanoi Botanical Garden, aka: [Vườn Bách Thảo], is: garden, area: Ba Dinh, at: [21.0402, 105.8315], fame: 1, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Tall trees planted in 1890", about: "Two ponds and a mound behind the Presidential Palace, much used for wedding photographs." }
  - { name: Quan Su Pagoda, aka: [Chùa Quán Sứ, "Ambassadors' Pagoda"], is: temple, area: French Quarter, at: [21.0245, 105.8453], fame: 1, minutes: 25, tags: [religion], setting: mixed, price: 0, hours: "07:30-11:30,13:30-17:30",
      why: "The seat of Vietnamese Buddhism", about: "It began as the chapel of a lodging for envoys from neighbouring kingdoms." }
eateries:
  - { name: Pho Gia Truyen Bat Dan, area: Old Quarter, at: [21.0336, 105.8464], cuisine: [pho], price: 1, serves: [breakfast, dinner], hours: "06:00-10:00,18:00-20:30", why: "Queue, pay and carry your own bowl" }
  - { name: Pho 10 Ly Quoc Su, area: Hoan Kiem, at: [21.0305, 105.8488], cuisine: [pho], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-22:00", why: "Beef pho with a menu in English" }
  - { name: Pho Thin Lo Duc, area: French Quarter, at: [21.0181, 105.8553], cuisine: [pho], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-20:30", why: "Wok-seared beef, green with onion" }
  - { name: Bun Cha Huong Lien, area: French Quarter, at: [21.0181, 105.8539], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "08:00-20:00", why: "Where Obama and Bourdain ate" }
  - { name: Bun Cha Dac Kim, area: Old Quarter, at: [21.0322, 105.8482], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "09:00-21:00", why: "Huge helpings with crab spring rolls" }
  - { name: Cha Ca Thang Long, area: Old Quarter, at: [21.0330, 105.8460], cuisine: [vietnamese, seafood], price: 2, serves: [lunch, dinner], hours: "10:30-21:00", why: "One dish: fish, dill and peanuts" }
  - { name: Bun Bo Nam Bo Bach Phuong, area: Old Quarter, at: [21.0321, 105.8469], cuisine: [vietnamese, noodles], price: 1, serves: [lunch, dinner], hours: "08:00-22:00", why: "Warm beef noodle salad on Hang Dieu" }
  - { name: Banh Mi 25, area: Old Quarter, at: [21.0361, 105.8486], cuisine: [sandwiches], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:00-21:00", kids: great, why: "Baguettes with pâté or tofu" }
  - { name: Cafe Giang, area: Old Quarter, at: [21.0335, 105.8545], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "07:00-22:00", why: "The family that invented egg coffee" }
  - { name: Banh Cuon Gia Truyen Thanh Van, area: Old Quarter, at: [21.0358, 105.8468], cuisine: [vietnamese], price: 1, serves: [breakfast, dinner], hours: "07:00-13:00,17:00-21:00", why: "Rice rolls steamed in the doorway" }
  - { name: Kem Trang Tien, area: French Quarter, at: [21.0248, 105.8547], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "08:00-22:00", kids: great, why: "Young-rice ice lollies since 1958" }
  - { name: Quan An Ngon, area: French Quarter, at: [21.0263, 105.8433], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], hours: "07:00-21:30", kids: great, why: "Street dishes round a villa courtyard" }
  - { name: Uu Dam Chay, area: French Quarter, at: [21.0195, 105.8485], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:30-21:30", why: "Lotus rice and mushroom hotpot" }
  - { name: Le Beaulieu, area: French Quarter, at: [21.0255, 105.8560], cuisine: [french], price: 4, serves: [dinner], hours: "18:00-22:00", book: advised, kids: dull, why: "The Metropole's French dining room" }
  - { name: Cau Go, area: Hoan Kiem, at: [21.0320, 105.8523], cuisine: [vietnamese], price: 3, serves: [lunch, dinner], hours: "10:00-22:00", why: "Regional plates high above the lake" }
  - { name: Tam Vi, area: Ba Dinh, at: [21.0292, 105.8393], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:30", book: advised, why: "Northern home cooking on Yen The" }
  - { name: Pho Cuon Huong Mai, area: West Lake, at: [21.0457, 105.8410], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:00-22:00", why: "Pho rolled up or fried into pillows" }
  - { name: Quan Goc Da, area: Hoan Kiem, at: [21.0293, 105.8494], cuisine: [vietnamese], price: 1, serves: [lunch, snack], hours: "10:00-21:00", why: "Fried pork pasties under a banyan" }
dayTrips:
  - { name: Ninh Binh, aka: [Ninh Bình], at: [20.2550, 105.9200], by: bus, minutes: 120, around: taxi,
      how: "Book a limousine minibus or a tour, either of which collects in the Old Quarter.", about: "Limestone towers rising straight out of rivers and rice fields.",
      sights: [
        { name: Trang An, aka: [Tràng An], is: boat, at: [20.2531, 105.9186], fame: 5, minutes: 180, tags: [nature, views], setting: outdoor, price: 2, hours: "07:00-16:30", kids: great,
          why: "Be rowed through flooded caves", about: "Sampans follow set routes between cliffs and stop at temples; bring a hat." },
        { name: Hang Mua, aka: [Mua Cave], is: viewpoint, at: [20.2298, 105.9365], fame: 4, minutes: 80, tags: [views, adventure], setting: outdoor, price: 1, hours: "06:30-18:00", effort: hard,
          why: "Five hundred steps to a stone dragon", about: "An uneven stair ends high over the Tam Coc river." },
        { name: Hoa Lu, aka: [Hoa Lư Ancient Capital], is: temple, at: [20.2847, 105.9083], fame: 3, minutes: 50, tags: [history, religion], setting: outdoor, price: 1, hours: "07:00-17:00",
          why: "The tenth-century capital", about: "Two low temples to the Dinh and Le kings stand where their palaces were." } ] }
  - { name: Ha Long Bay, aka: [Halong Bay], at: [20.9230, 106.9900], by: bus, minutes: 160, around: ferry,
      how: "Day cruises include an expressway transfer to Tuan Chau or Ha Long harbour, about 12 hours in all.", about: "Well over a thousand forested islets in the Gulf of Tonkin.",
      sights: [
        { name: Ha Long Bay cruise, is: boat, at: [20.9230, 106.9900], fame: 5, minutes: 255, tags: [nature, views], setting: outdoor, price: 3, hours: "11:45-16:30", book: required, daylight: true, kids: great,
          why: "Lunch afloat among the karsts", about: "Boats leave about noon and stop for a show cave and kayaking; longer routes add Sung Sot Cave and Ti Top island.", tip: "Summer storms rise fast and cancel sailings, so choose a well-run operator." } ] }
  - { name: Bat Trang, aka: [Bát Tràng], at: [20.9770, 105.9130], by: taxi, minutes: 40, around: taxi,
      how: "Take a Grab car, or bus 47A from Long Bien.", about: "A Red River village that has made pottery for some 600 years.",
      sights: [
        { name: Bat Trang ceramics market, is: market, at: [20.9770, 105.9120], fame: 3, minutes: 100, tags: [shopping, art, local-life], setting: mixed, price: 0, hours: "08:30-17:30", kids: great,
          why: "Buy bowls or throw your own", about: "Stalls and have-a-go workshops back on to high-walled old lanes." },
        { name: Bat Trang Pottery Museum, is: museum, at: [20.9735, 105.9150], fame: 2, minutes: 60, tags: [art, architecture], setting: indoor, price: 1, hours: "08:30-17:00",
          why: "A building like seven spinning pots", about: "It shows the village's glazes and kilns through the work of its old families." } ] }
