name: Shanghai
aka: [Shanghái, Schanghai]
depth: full
country: CN
region: asia
timeZone: Asia/Shanghai
at: [31.2350, 121.4750]
categories: [city]
tagline: Art deco banks facing supertall towers
expect: >-
  Shanghai is a city for walking and eating more than for monuments: a 1930s waterfront, plane-shaded lanes and a skyline built since 1990.
  Canal towns and the gardens of Suzhou are close by train. Carry your passport, set up Alipay or WeChat Pay beforehand and expect Western apps to be blocked on local networks.
  June is wet, high summer is fierce, and the Bund is a crush in the May and October holidays.
highlights:
  - The Bund as the lights come on
  - Soup dumplings beside Yu Garden
  - Villas and cafés in the former French Concession
  - Ancient bronzes at the Shanghai Museum
  - A day in the gardens of Suzhou
bestMonths: [4, 5, 10, 11]
nights: [3, 5]
climate:
  highC: [8, 11, 15, 21, 26, 28, 33, 32, 28, 23, 18, 11]
  lowC: [2, 4, 7, 12, 17, 22, 26, 26, 22, 16, 11, 4]
  rainDays: [8, 8, 10, 9, 9, 12, 9, 10, 7, 5, 7, 6]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 15
  advice: >-
    The metro reaches nearly everything, takes an Alipay code or a bank card, and winds down at about 10.30 pm.
    Didi cars are cheap. No footbridge crosses the Huangpu, so use line 2, line 14 or the public ferry from Jinling East Road.
  links:
    - [Lujiazui, The Bund, metro, 25]
    - [Lujiazui, Old City, metro, 25]
    - [Lujiazui, Hongkou, metro, 30]
areas:
  - { name: "People's Square", at: [31.2325, 121.4700], stay: true, about: "The old racecourse, now the meeting point of three metro lines." }
  - { name: The Bund, aka: [Waitan], at: [31.2400, 121.4850], stay: true, about: "The riverfront of the former International Settlement and the blocks behind it." }
  - { name: Old City, aka: [Nanshi], at: [31.2280, 121.4875], about: "The once-walled Chinese town, much of it cleared or rebuilt." }
  - { name: French Concession, aka: [Xuhui], at: [31.2130, 121.4530], stay: true, about: "Low streets of villas and lane houses under plane trees." }
  - { name: "Jing'an", at: [31.2330, 121.4470], stay: true, about: "Luxury malls and two large temples along and north of West Nanjing Road." }
  - { name: Lujiazui, aka: [Pudong], at: [31.2380, 121.4990], about: "The financial district on the east bank, crossed on raised walkways." }
  - { name: Hongkou, aka: [North Bund], at: [31.2560, 121.4950], about: "The old Japanese and Jewish refugee districts north of Suzhou Creek." }
  - { name: Huamu, at: [31.2200, 121.5400], about: "Pudong's civic centre, at the far end of Century Avenue." }
  - { name: Expo Park, at: [31.1930, 121.4900], about: "Both banks of the 2010 World Expo site." }
  - { name: West Bund, at: [31.1780, 121.4590], about: "Coal wharves and an airfield remade as a museum strip." }
  - { name: Chuansha, at: [31.1440, 121.6570], about: "The Disney resort at the end of line 11." }
hubs:
  - { name: Shanghai Pudong International Airport, is: airport, code: PVG, at: [31.1520, 121.8020], by: metro, minutes: 70, how: "Take the Maglev to Longyang Road and line 2 from there, or line 2 all the way." }
  - { name: Shanghai Hongqiao International Airport, is: airport, code: SHA, at: [31.1960, 121.3220], by: metro, minutes: 45, how: "Lines 2 and 10 run from Terminal 2 to East Nanjing Road." }
  - { name: Shanghai Hongqiao station, is: station, at: [31.1960, 121.3160], by: metro, minutes: 50, how: "Most high-speed trains use this station, one stop beyond the airport on line 2." }
  - { name: Shanghai railway station, is: station, at: [31.2515, 121.4510], by: metro, minutes: 25, how: "Line 1 reaches People's Square in three stops." }
dishes:
  - { name: xiaolongbao, for: meal, about: "Steamed dumplings full of scalding broth; nip the skin and sip first." }
  - { name: shengjianbao, for: snack, about: "Pork buns fried crisp underneath and sprinkled with sesame." }
  - { name: red-braised pork, for: meal, about: "Cubes of belly glazed with soy, rice wine and plenty of sugar." }
  - { name: spring onion oil noodles, for: meal, about: "Thin noodles tossed with slowly browned onion and sometimes dried shrimp." }
  - { name: hairy crab, for: meal, about: "Small lake crabs steamed for their roe from October to December." }
  - { name: Shaoxing wine, for: drink, about: "Amber rice wine, warmed with ginger in winter." }
sights:
  - { name: The Bund promenade, aka: [The Bund], is: viewpoint, area: The Bund, at: [31.2405, 121.4860], fame: 5, minutes: 75, tags: [views, architecture, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Two skylines a century apart", about: "A raised river walk past the Custom House and the old foreign banks, with Pudong opposite.", tip: "The floodlights go off at about 10 pm." }
  - { name: Yu Garden, aka: [Yuyuan], is: garden, area: Old City, at: [31.2290, 121.4875], fame: 5, minutes: 80, tags: [history, architecture, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:30", best: morning,
      why: "Ming rockeries and dragon walls", about: "An official began these ponds and pavilions for his parents in 1559." }
  - { name: Shanghai Tower, is: viewpoint, area: Lujiazui, at: [31.2355, 121.5010], fame: 5, minutes: 80, tags: [views, architecture], setting: indoor, price: 2, hours: "09:00-21:30", kids: great,
      why: "Floor 118 of China's tallest tower", about: "A lift climbs the twisting 632-metre building in under a minute.", tip: "If you cannot see the top from the street, you will see nothing from it." }
  - { name: Wukang Road, aka: [Wukang Mansion], is: quarter, area: French Concession, at: [31.2065, 121.4338], fame: 4, minutes: 90, tags: [architecture, local-life, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The French Concession on foot", about: "Start at Hudec's wedge-shaped flats of 1924 and pass garden villas to the shops of Anfu Road." }
  - { name: Shanghai Museum East, is: museum, area: Huamu, at: [31.2220, 121.5340], fame: 4, minutes: 165, tags: [art, history], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00",
      why: "Bronzes, porcelain and scrolls", about: "The Shanghai Museum's permanent collections moved to this much larger Pudong building in 2024.", tip: "Bring your passport. The old People's Square building now holds special exhibitions." }
  - { name: Nanjing Road, aka: [East Nanjing Road], is: shop, area: "People's Square", at: [31.2375, 121.4755], fame: 4, minutes: 60, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "10:00-22:00", best: evening,
      why: "Neon all the way to the river", about: "A pedestrian street of pre-war department stores and food halls." }
  - { name: Yuyuan Bazaar, aka: [Yuyuan Tourist Mart], is: market, area: Old City, at: [31.2283, 121.4868], fame: 4, minutes: 55, tags: [shopping, food], setting: mixed, price: 0, hours: "09:00-21:30", best: morning, kids: great,
      why: "Snacks around the zigzag bridge", about: "Shops for fans, chopsticks and pear sweets crowd under upswept roofs by the Huxinting teahouse." }
  - { name: Huangpu River cruise, is: boat, area: The Bund, at: [31.2310, 121.4930], fame: 4, minutes: 70, tags: [views], setting: mixed, price: 2, hours: "11:00-21:30", best: evening, kids: great,
      why: "Both banks lit up from midstream", about: "Boats make a 50-minute loop from Shiliupu wharf, and a passport is needed to board." }
  - { name: Oriental Pearl Tower, is: viewpoint, area: Lujiazui, at: [31.2419, 121.4953], fame: 4, minutes: 110, tags: [views, history], setting: indoor, price: 3, hours: "09:00-21:00", kids: great,
      why: "Pink spheres and a see-through deck", about: "The television mast of 1994 has waxwork streets of old Shanghai in its base." }
  - { name: Jade Buddha Temple, is: temple, area: "Jing'an", at: [31.2433, 121.4405], fame: 4, minutes: 55, tags: [religion, art], setting: mixed, price: 0, hours: "08:00-16:30",
      why: "Two white Buddhas from Burma", about: "An active monastery built around statues that a monk brought back in 1882." }
  - { name: Shanghai Disneyland, is: theme-park, area: Chuansha, at: [31.1440, 121.6570], fame: 4, minutes: 480, tags: [adventure], setting: outdoor, price: 4, hours: "08:30-20:30", kids: great, book: required,
      why: "Tron, Zootopia and the biggest castle", about: "Tickets are dated and tied to your passport, and queues are long even on weekdays." }
  - { name: Xintiandi, is: quarter, area: French Concession, at: [31.2220, 121.4703], fame: 3, minutes: 60, tags: [architecture, nightlife, shopping], setting: outdoor, price: 0, hours: "10:00-24:00", best: evening,
      why: "Terrace bars in stone-gate houses", about: "Two blocks of shikumen lanes rebuilt for eating and drinking." }
  - { name: Tianzifang, is: quarter, area: French Concession, at: [31.2102, 121.4642], fame: 3, minutes: 60, tags: [shopping, art], setting: outdoor, price: 0, hours: "10:00-21:00",
      why: "Souvenirs under the washing lines", about: "A maze of original 1930s alleys where residents still live above the stalls." }
  - { name: "Jing'an Temple", is: temple, area: "Jing'an", at: [31.2252, 121.4407], fame: 3, minutes: 45, tags: [religion, architecture], setting: mixed, price: 1, hours: "07:30-17:00",
      why: "Gold roofs between glass towers", about: "A very old foundation rebuilt in teak, with a 15-tonne silver Buddha." }
  - { name: Museum of Art Pudong, aka: [MAP], is: gallery, area: Lujiazui, at: [31.2405, 121.4920], fame: 3, minutes: 110, tags: [art, views], setting: indoor, price: 2, hours: "10:00-21:00",
      why: "Loan shows and a roof facing the Bund", about: "Jean Nouvel's white granite box hosts exhibitions from major European museums." }
  - { name: Shanghai Natural History Museum, is: museum, area: "Jing'an", at: [31.2368, 121.4578], fame: 3, minutes: 140, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great, book: advised,
      why: "Chinese dinosaurs in a spiral", about: "Five floors coil down like a shell beneath a sculpture park." }
  - { name: "People's Park", is: park, area: "People's Square", at: [31.2342, 121.4685], fame: 3, minutes: 40, tags: [local-life, nature], setting: outdoor, price: 0, hours: "06:00-18:00",
      why: "Parents advertising single children", about: "A lotus pond and card tables all week, joined by the marriage market on weekend afternoons." }
  - { name: M50, aka: [50 Moganshan Road], is: gallery, area: "Jing'an", at: [31.2497, 121.4448], fame: 3, minutes: 85, tags: [art, architecture], setting: mixed, price: 0, hours: "Tu-Su 10:30-18:00",
      why: "Studios in a creekside textile mill", about: "Dozens of small galleries, just along from Heatherwick's planted 1000 Trees building." }
  - { name: Jewish Refugees Museum, aka: [Shanghai Jewish Refugees Museum, Ohel Moshe Synagogue], is: museum, area: Hongkou, at: [31.2562, 121.5047], fame: 3, minutes: 80, tags: [history, religion], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: dull,
      why: "The port that took in 20,000", about: "A former synagogue records the families who fled here from Nazi Europe." }
  - { name: China Art Museum, aka: [China Art Palace], is: gallery, area: Expo Park, at: [31.1864, 121.4902], fame: 3, minutes: 110, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "The red crown of the 2010 Expo", about: "The former national pavilion shows modern Chinese painting and Shanghai animation." }
  - { name: Shanghai Ocean Aquarium, is: aquarium, area: Lujiazui, at: [31.2427, 121.4975], fame: 3, minutes: 100, tags: [animals], setting: indoor, price: 2, hours: "09:00-18:00", kids: great,
      why: "155 metres of underwater tunnel", about: "Yangtze alligators and giant salamanders come before the sharks." }
  - { name: Longhua Temple, is: temple, area: West Bund, at: [31.1755, 121.4473], fame: 3, minutes: 60, tags: [religion, history], setting: mixed, price: 0, hours: "07:00-16:30",
      why: "A pagoda standing since 977", about: "The city's largest monastery serves bowls of mushroom noodles at midday." }
  - { name: Waibaidu Bridge and Rockbund, aka: [Waibaidu Bridge, Garden Bridge], is: quarter, area: The Bund, at: [31.2452, 121.4857], fame: 3, minutes: 45, tags: [architecture, history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Steel trusses and mission buildings", about: "A bridge of 1907 at the mouth of Suzhou Creek, next to the restored brick fronts of Yuanmingyuan Road." }
  - { name: Peace Hotel Jazz Bar, aka: [Peace Hotel], is: nightlife, area: The Bund, at: [31.2410, 121.4847], fame: 3, minutes: 80, tags: [music, history, nightlife], setting: indoor, price: 3, hours: "18:30-23:30", best: evening, kids: no, book: advised,
      why: "Standards from a very elderly band", about: "The bar of Victor Sassoon's 1929 Cathay Hotel has a minimum spend and an octagonal lobby worth seeing.", tip: "The hotel is being renovated in stages, so confirm that the band is playing." }
  - { name: Lujiazui riverside walk, aka: [Binjiang Avenue], is: viewpoint, area: Lujiazui, at: [31.2375, 121.4925], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The sun going down behind the Bund", about: "The east-bank promenade has more seats and fewer people than the one it faces." }
  - { name: Urban Planning Exhibition Center, aka: [Shanghai Urban Planning Exhibition Center], is: museum, area: "People's Square", at: [31.2334, 121.4708], fame: 2, minutes: 60, tags: [architecture, science], setting: indoor, price: 0, hours: "Th-Tu 09:00-17:00",
      why: "The megacity at model scale", about: "Maps and wraparound films set out what has been built and what comes next." }
  - { name: Shanghai History Museum, is: museum, area: "People's Square", at: [31.2327, 121.4665], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00",
      why: "Treaty-port relics in the Race Club", about: "The bank's original bronze lions and a bridal sedan chair sit below a 1930s clock tower." }
  - { name: Site of the First Party Congress, aka: [First National Congress memorial], is: museum, area: French Concession, at: [31.2222, 121.4710], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: dull, book: advised,
      why: "The dining room where the Party began", about: "Thirteen delegates, Mao among them, met secretly in this house in July 1921." }
  - { name: Fuxing Park, is: park, area: French Concession, at: [31.2190, 121.4645], fame: 2, minutes: 40, tags: [local-life, nature], setting: outdoor, price: 0, hours: "06:00-21:00", best: morning, kids: great,
      why: "Ballroom dancing among rose beds", about: "The French laid it out in 1909, and pensioners now bring saxophones and spinning tops." }
  - { name: Former Residence of Sun Yat-sen, is: museum, area: French Concession, at: [31.2180, 121.4628], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:30", kids: dull,
      why: "The republic's founder at home", about: "A pebble-dashed villa that keeps his books, maps and furniture." }
  - { name: Soong Ching-ling Memorial Residence, is: museum, area: French Concession, at: [31.2055, 121.4345], fame: 2, minutes: 45, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 09:00-16:30", kids: dull,
      why: "A limousine from Stalin in the garage", about: "Sun's widow received heads of state in this white house among camphor trees." }
  - { name: Power Station of Art, is: gallery, area: Expo Park, at: [31.2030, 121.4937], fame: 2, minutes: 95, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Su 11:00-19:00",
      why: "The home of the Shanghai Biennale", about: "A turbine hall for contemporary art, whose chimney serves as a giant thermometer." }
  - { name: Long Museum West Bund, aka: [Long Museum], is: gallery, area: West Bund, at: [31.1860, 121.4603], fame: 2, minutes: 85, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:30",
      why: "Concrete vaults round a coal hopper", about: "Two collectors show old and new Chinese art beside a riverside park." }
  - { name: West Bund Museum, is: gallery, area: West Bund, at: [31.1695, 121.4595], fame: 2, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
      why: "Works on loan from the Pompidou", about: "David Chipperfield's three jade-glass blocks stand on the old Longhua airfield." }
  - { name: City God Temple, aka: [City God Temple of Shanghai, Chenghuang Miao], is: temple, area: Old City, at: [31.2275, 121.4882], fame: 2, minutes: 30, tags: [religion], setting: mixed, price: 1, hours: "08:30-16:30",
      why: "Find the god of your birth year", about: "A Taoist temple with 60 painted generals, around which the bazaar grew." }
  - { name: Xujiahui Cathedral, aka: [St Ignatius Cathedral], is: church, area: French Concession, at: [31.1930, 121.4315], fame: 1, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "Tu-Sa 09:00-16:00", kids: dull,
      why: "Jesuit Gothic with Chinese glass", about: "Twin brick spires of 1910, restored after Red Guards pulled them down." }
  - { name: Century Park, is: park, area: Huamu, at: [31.2180, 121.5470], fame: 2, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "06:00-18:00", kids: great,
      why: "Boats, kites and plum blossom", about: "The largest park in the inner city surrounds a broad lake." }
  - { name: Lu Xun Park, is: park, area: Hongkou, at: [31.2725, 121.4790], fame: 1, minutes: 60, tags: [local-life, history], setting: outdoor, price: 0, hours: "06:00-18:00", best: morning,
      why: "Amateur choirs by a writer's tomb", about: "A loud, sociable park north of the old literary street of Duolun Road." }
eateries:
  - { name: Jia Jia Tang Bao, area: "People's Square", at: [31.2370, 121.4660], cuisine: [dumplings], price: 1, serves: [breakfast, lunch], hours: "07:30-19:30", why: "Crab and pork dumplings, made to order" }
  - { name: Nanxiang Steamed Bun Restaurant, area: Old City, at: [31.2286, 121.4868], cuisine: [dumplings], price: 2, serves: [breakfast, lunch, dinner], hours: "08:30-20:30", kids: great, why: "Xiaolongbao by the pond since 1900" }
  - { name: Lu Bo Lang, area: Old City, at: [31.2282, 121.4872], cuisine: [shanghainese], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,17:00-20:30", why: "Pastries once served to state guests" }
  - { name: Shanghai Lao Fandian, aka: [Shanghai Classical Restaurant], area: Old City, at: [31.2297, 121.4855], cuisine: [shanghainese], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:00", why: "Eight-treasure duck on Fuyou Road" }
  - { name: Shanghai Grandmother, area: The Bund, at: [31.2370, 121.4840], cuisine: [shanghainese], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", kids: great, why: "Homely braised pork on Fuzhou Road" }
  - { name: Da Hu Chun, area: The Bund, at: [31.2355, 121.4845], cuisine: [dumplings], price: 1, serves: [breakfast, lunch, snack], hours: "07:30-19:30", why: "Old-style fluffy pan-fried buns" }
  - { name: Mr & Mrs Bund, area: The Bund, at: [31.2403, 121.4851], cuisine: [french], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised, kids: dull, why: "Paul Pairet's brasserie at Bund 18" }
  - { name: Lao Zheng Xing, area: "People's Square", at: [31.2350, 121.4755], cuisine: [shanghainese], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:00", why: "Flash-fried river shrimp since 1862" }
  - { name: Sunya, aka: [Xinya], area: "People's Square", at: [31.2368, 121.4722], cuisine: [cantonese, dim-sum], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:00", why: "Cantonese classics on Nanjing Road" }
  - { name: Godly, aka: [Gongdelin], area: "People's Square", at: [31.2320, 121.4630], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-14:00,17:00-20:30", why: "Mock crab made of carrot and potato" }
  - { name: Old Jesse, aka: [Lao Jishi], area: French Concession, at: [31.2052, 121.4332], cuisine: [shanghainese], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,17:30-21:30", book: advised, why: "Fish head under a heap of spring onion" }
  - { name: Guang Ming Cun, area: French Concession, at: [31.2225, 121.4620], cuisine: [shanghainese], price: 1, serves: [lunch, dinner], hours: "11:00-14:00,17:00-20:30", why: "Pork mooncakes and a permanent queue" }
  - { name: Lan Xin, area: French Concession, at: [31.2238, 121.4555], cuisine: [shanghainese], price: 1, serves: [lunch, dinner], hours: "11:00-13:30,17:00-21:00", why: "A few tables on Jinxian Road" }
  - { name: Di Shui Dong, area: French Concession, at: [31.2235, 121.4562], cuisine: [hunanese], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Cumin ribs on Maoming Road" }
  - { name: Fu He Hui, area: "Jing'an", at: [31.2205, 121.4255], cuisine: [chinese], price: 4, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:00,17:30-22:00", book: required, kids: dull, why: "A tasting menu of fungi and tea" }
  - { name: Fu 1088, area: "Jing'an", at: [31.2245, 121.4315], cuisine: [shanghainese], price: 4, serves: [lunch, dinner], hours: "11:00-14:00,17:30-22:00", book: required, why: "Your own room in a 1920s villa" }
  - { name: Jade Buddha Temple Vegetarian Restaurant, area: "Jing'an", at: [31.2438, 121.4412], cuisine: [noodles], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "10:30-14:00", why: "Noodles with the worshippers" }
  - { name: Lei Garden IFC, area: Lujiazui, at: [31.2385, 121.4978], cuisine: [cantonese, dim-sum], price: 3, serves: [lunch, dinner], hours: "11:30-14:30,17:30-21:30", book: advised, why: "Crackling pork and slow soups" }
dayTrips:
  - { name: Suzhou, at: [31.3200, 120.6250], by: train, minutes: 80, around: taxi,
      how: "Fast trains from Shanghai station take about half an hour; book to Suzhou, not Suzhou North.", about: "A moated silk city where retired officials built China's best-known gardens.",
      sights: [
        { name: "Humble Administrator's Garden", aka: [Zhuozheng Yuan], is: garden, at: [31.3255, 120.6255], fame: 4, minutes: 110, tags: [nature, architecture, history], setting: outdoor, price: 1, hours: "07:30-17:00", best: morning, book: required,
          why: "Pavilions among lotus ponds", about: "The largest of the gardens, begun in 1509, borrows a distant pagoda for its view." },
        { name: Pingjiang Road, is: quarter, at: [31.3170, 120.6295], fame: 3, minutes: 70, tags: [history, food], setting: outdoor, price: 0, hours: "24/7",
          why: "A canal street on a map of 1229", about: "Whitewashed houses, humped bridges and teahouses with ballad singers." },
        { name: Master of the Nets Garden, is: garden, at: [31.3000, 120.6298], fame: 3, minutes: 55, tags: [architecture, nature], setting: outdoor, price: 1, hours: "07:30-17:00",
          why: "A whole landscape in one courtyard", about: "A scholar's house arranged so that every window frames a rock or a bamboo." } ],
      eateries: [ { name: Songhelou, at: [31.3125, 120.6210], cuisine: [jiangsu], price: 3, serves: [lunch, dinner], hours: "11:00-13:30,17:00-20:30", why: "Sweet and sour squirrel fish" } ] }
  - { name: Zhujiajiao, at: [31.1120, 121.0500], by: metro, minutes: 90,
      how: "Take line 2 to Hongqiao station and line 17 onwards, then walk 15 minutes.", about: "A former rice-trading canal town on the city's western edge.",
      sights: [
        { name: Fangsheng Bridge and North Street, aka: [Fangsheng Bridge], is: quarter, at: [31.1135, 121.0510], fame: 4, minutes: 120, tags: [history, food, views], setting: outdoor, price: 0, hours: "08:30-17:00", kids: great,
          why: "Five stone arches and sculled boats", about: "A Ming bridge leads into a lane selling pork knuckle and leaf-wrapped rice." },
        { name: Kezhi Garden, is: garden, at: [31.1165, 121.0485], fame: 2, minutes: 50, tags: [architecture, nature], setting: outdoor, price: 1, hours: "08:30-16:30",
          why: "A salt merchant's manor and paddy", about: "Built from 1912 with a library tower and some European touches." } ] }
  - { name: Hangzhou, at: [30.2500, 120.1450], by: train, minutes: 130, around: taxi,
      how: "Trains from Hongqiao reach Hangzhou East in under an hour; metro line 1 continues to Longxiangqiao by the lake.", about: "The Southern Song capital, set between a lake and tea hills.",
      sights: [
        { name: West Lake, aka: [Xi Hu], is: nature, at: [30.2610, 120.1470], fame: 4, minutes: 150, tags: [nature, views, history], setting: outdoor, price: 0, hours: "24/7",
          why: "Willow causeways and island ferries", about: "Walk out from the Broken Bridge across the water that Chinese poets and painters have copied for 1,000 years." },
        { name: Lingyin Temple, is: temple, at: [30.2428, 120.0968], fame: 4, minutes: 110, tags: [religion, art], setting: mixed, price: 0, hours: "07:30-17:00", book: required, effort: moderate,
          why: "Buddhas carved along a cliff", about: "A great Chan monastery faces hundreds of rock figures on Feilai Peak." },
        { name: Leifeng Pagoda, is: viewpoint, at: [30.2339, 120.1450], fame: 3, minutes: 55, tags: [views, history], setting: mixed, price: 1, hours: "08:00-17:30",
          why: "The lake from five storeys up", about: "A 2002 tower with lifts, raised over the rubble of the one that fell in 1924." } ],
      eateries: [ { name: Lou Wai Lou, at: [30.2530, 120.1370], cuisine: [zhejiang], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,16:30-19:30", why: "Dongpo pork on Solitary Hill" } ] }
