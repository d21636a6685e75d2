name: Taipei
aka: [Taibei, Taipeh]
depth: full
country: TW
region: asia
timeZone: Asia/Taipei
at: [25.0478, 121.5170]
categories: [city]
tagline: Night markets under steaming hills
expect: >-
  Taipei is plain to look at and very easy to enjoy, with smoky temples, cheap small dishes and hot springs and tea hills on the metro.
  It is safe at all hours, though small places take only cash. Winter brings days of drizzle and summer brings heat, downpours and the odd typhoon.
  Most museums shut on Mondays, and family restaurants close for up to a week at Lunar New Year.
highlights:
  - The emperors' collection at the Palace Museum
  - Pepper buns at Raohe night market
  - Taipei 101 from Elephant Mountain
  - A sulphur bath in Beitou
  - Tea above the sea in Jiufen
bestMonths: [3, 4, 10, 11]
nights: [3, 5]
climate:
  highC: [20, 21, 23, 27, 30, 33, 35, 34, 32, 28, 25, 21]
  lowC: [14, 15, 16, 19, 23, 25, 27, 26, 25, 22, 20, 16]
  rainDays: [10, 11, 13, 12, 12, 13, 10, 12, 11, 9, 9, 10]
transport:
  mode: metro
  kmh: 27
  accessMinutes: 12
  advice: >-
    An EasyCard covers the MRT, buses, local trains and convenience stores; tap on and off buses.
    Eating and drinking, even water, are banned beyond the MRT gates. Yellow taxis are metered and cheap, but have the address ready in Chinese.
  links:
    - [Waishuangxi, Zhongzheng, bus, 45]
    - [Waishuangxi, Shilin, bus, 25]
    - [Waishuangxi, Datong, bus, 40]
    - [Yangmingshan, Zhongzheng, bus, 70]
    - [Yangmingshan, Shilin, bus, 50]
    - [Yangmingshan, Beitou, bus, 45]
    - [Yangmingshan, Waishuangxi, taxi, 35]
    - [Maokong, Muzha, cable-car, 35]
    - [Maokong, Zhongzheng, taxi, 45]
    - [Maokong, Xinyi, taxi, 30]
    - [Maokong, "Da'an", taxi, 35]
areas:
  - { name: Zhongzheng, aka: [Taipei Main Station], at: [25.0410, 121.5180], stay: true, about: "The Japanese-built government quarter south of the main station." }
  - { name: Wanhua, aka: [Bangka, Ximen], at: [25.0400, 121.5040], stay: true, about: "The oldest district, with the teenagers' shopping streets at its north end." }
  - { name: Datong, aka: [Dadaocheng, Zhongshan], at: [25.0570, 121.5150], stay: true, about: "The tea merchants' riverside quarter and the café lanes east of it." }
  - { name: "Da'an", at: [25.0310, 121.5350], stay: true, about: "Leafy residential blocks around a park and two universities." }
  - { name: Xinyi, at: [25.0350, 121.5650], stay: true, about: "Department stores and expensive hotels at the foot of Taipei 101." }
  - { name: Songshan, at: [25.0505, 121.5740], about: "An old river landing at the end of the green line." }
  - { name: Yuanshan, at: [25.0740, 121.5230], about: "Temples and parks under the flight path by the Keelung river." }
  - { name: Shilin, at: [25.0920, 121.5240], about: "A northern suburb known for eating and children's outings." }
  - { name: Waishuangxi, at: [25.1010, 121.5490], about: "A wooded valley a bus ride from Shilin station." }
  - { name: Beitou, aka: [Xinbeitou], at: [25.1370, 121.5080], about: "A hot-spring resort developed under Japanese rule." }
  - { name: Yangmingshan, at: [25.1700, 121.5550], about: "Volcanic uplands, cooler and wetter than the city." }
  - { name: Muzha, at: [24.9980, 121.5800], about: "The south-eastern end of the brown line." }
  - { name: Maokong, at: [24.9690, 121.5880], about: "A ridge of small tea farms." }
hubs:
  - { name: Taoyuan International Airport, is: airport, code: TPE, at: [25.0777, 121.2328], by: metro, minutes: 55, how: "Purple express trains on the Airport MRT reach Taipei Main Station in under 40 minutes." }
  - { name: Songshan Airport, is: airport, code: TSA, at: [25.0633, 121.5520], by: metro, minutes: 25, how: "Take the brown line and change to the blue at Zhongxiao Fuxing." }
  - { name: Taipei Main Station, is: station, at: [25.0478, 121.5170], by: walk, minutes: 10, how: "High-speed and ordinary trains stop beside the red and blue lines; follow exit numbers through the malls." }
dishes:
  - { name: beef noodle soup, for: meal, about: "Shin and tendon in a soy and chilli-bean broth, with pickled mustard greens." }
  - { name: lu rou fan, for: meal, about: "A small bowl of rice under fatty minced pork stewed in soy." }
  - { name: an oyster omelette, for: snack, about: "Egg, greens and small oysters set in sweet-potato starch." }
  - { name: stinky tofu, for: snack, about: "Fermented, deep-fried and far milder than it smells." }
  - { name: gua bao, for: snack, about: "Pork belly, coriander and crushed peanuts in a folded steamed bun." }
  - { name: mango shaved ice, for: snack, diets: [vegetarian], about: "A summer heap of fruit, ice and condensed milk, big enough for two." }
  - { name: bubble tea, for: drink, diets: [vegetarian], about: "Milk tea with tapioca pearls, for which you state the sugar and the ice." }
sights:
  - { name: National Palace Museum, aka: [Gugong], is: museum, area: Waishuangxi, at: [25.1020, 121.5485], fame: 5, minutes: 180, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00",
      why: "The pick of the Forbidden City", about: "Bronzes, Song ceramics and paintings shipped from the mainland during the civil war.", tip: "The Jadeite Cabbage and Meat-shaped Stone are often away on loan." }
  - { name: Taipei 101, is: viewpoint, area: Xinyi, at: [25.0339, 121.5645], fame: 5, minutes: 90, tags: [views, architecture], setting: indoor, price: 2, hours: "10:00-21:00", kids: great,
      why: "A 508-metre stalk of bamboo", about: "The 89th floor shows the city and the 660-tonne steel ball that steadies the tower." }
  - { name: Chiang Kai-shek Memorial Hall, aka: [Liberty Square], is: landmark, area: Zhongzheng, at: [25.0347, 121.5218], fame: 5, minutes: 70, tags: [history, architecture], setting: mixed, price: 0, hours: "09:00-18:00; Feb 28 off",
      why: "A contested monument on a huge square", about: "The dictator's statue sits above exhibitions on both his life and the fight for free speech.", tip: "Guards drill outside on the hour in dry weather." }
  - { name: Longshan Temple, aka: [Bangka Lungshan Temple], is: temple, area: Wanhua, at: [25.0370, 121.4999], fame: 5, minutes: 45, tags: [religion, architecture, local-life], setting: mixed, price: 0, hours: "06:00-21:30",
      why: "Chanting and clattering moon blocks", about: "Fujian settlers founded it in 1738 for Guanyin, with gods of exams and matchmaking at the back." }
  - { name: Raohe Street Night Market, is: market, area: Songshan, at: [25.0509, 121.5775], fame: 4, minutes: 85, tags: [food, local-life], setting: outdoor, price: 0, hours: "17:00-23:00", best: evening, kids: great,
      why: "Pepper buns from a clay oven", about: "One straight street of stalls beginning at the many-tiered Ciyou Temple." }
  - { name: Shilin Night Market, is: market, area: Shilin, at: [25.0878, 121.5241], fame: 4, minutes: 95, tags: [food, shopping], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: great,
      why: "Giant chicken cutlets and darts", about: "The biggest of the night markets mixes food with clothes and fairground games.", tip: "Get off at Jiantan, not Shilin." }
  - { name: Elephant Mountain, aka: [Xiangshan], is: hike, area: Xinyi, at: [25.0274, 121.5708], fame: 4, minutes: 85, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: hard,
      why: "Eye to eye with Taipei 101", about: "Twenty sweaty minutes of stone stairs lead to platforms and boulders above the skyline." }
  - { name: Dihua Street, is: quarter, area: Datong, at: [25.0560, 121.5100], fame: 4, minutes: 95, tags: [history, shopping, architecture], setting: mixed, price: 0, hours: "09:30-18:00",
      why: "Tea, herbs and mullet roe", about: "Arcaded merchants' houses, with a fabric market and a small temple visited by people seeking a spouse." }
  - { name: Ximending, is: quarter, area: Wanhua, at: [25.0430, 121.5070], fame: 4, minutes: 75, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "12:00-23:00", best: evening,
      why: "Claw machines and street dancers", about: "Pedestrian blocks of cinemas, tattooists and comic shops." }
  - { name: Beitou Thermal Valley, aka: [Hell Valley], is: nature, area: Beitou, at: [25.1378, 121.5116], fame: 4, minutes: 35, tags: [nature, science], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "A jade-green pool near boiling point", about: "Sulphurous steam drifts across the path round the source of Beitou's baths." }
  - { name: Maokong Gondola, is: ride, area: Muzha, at: [24.9960, 121.5763], fame: 4, minutes: 75, tags: [views, nature], setting: mixed, price: 1, hours: "Tu-Su 09:00-21:00", best: afternoon, kids: great, daylight: true,
      why: "Glass-floored cabins over forest", about: "A four-kilometre cableway from the zoo to the tea hills.", tip: "It stops for lightning and for about two weeks of maintenance in early summer." }
  - { name: Maokong tea farms, is: nature, area: Maokong, at: [24.9688, 121.5882], fame: 3, minutes: 100, tags: [food, views, nature], setting: mixed, price: 2, hours: "Tu-Su 10:00-20:00", best: sunset,
      why: "Brew tieguanyin on a terrace", about: "The easy Camphor Trail passes tea bushes on the way to teahouses that overlook the basin." }
  - { name: Beitou Hot Spring Museum, is: museum, area: Beitou, at: [25.1366, 121.5071], fame: 3, minutes: 45, tags: [history, architecture], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "A 1913 bathhouse with stained glass", about: "The drained pool and tatami hall stand just above a timber public library." }
  - { name: Long Nice Hot Spring, aka: [Longnaitang], is: spa, area: Beitou, at: [25.1362, 121.5082], fame: 2, minutes: 60, tags: [wellness, history], setting: indoor, price: 1, hours: "Th-Tu 07:00-11:00,12:00-17:00,18:00-20:30", kids: no,
      why: "A very hot soak in old stone tubs", about: "Beitou's oldest working bathhouse has nude, single-sex pools and a few private rooms." }
  - { name: Baoan Temple, aka: [Dalongdong Baoan Temple], is: temple, area: Yuanshan, at: [25.0732, 121.5155], fame: 3, minutes: 40, tags: [religion, art], setting: mixed, price: 0, hours: "06:30-21:00",
      why: "Rival carvers did one half each", about: "The temple of the god of medicine won a UNESCO award for its restoration." }
  - { name: Taipei Confucius Temple, is: temple, area: Yuanshan, at: [25.0728, 121.5166], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0, hours: "Tu-Su 08:30-21:00",
      why: "Quiet courts without a single idol", about: "Southern Fujian halls with displays on archery, music and the other scholarly arts." }
  - { name: Huashan 1914 Creative Park, is: gallery, area: Zhongzheng, at: [25.0441, 121.5294], fame: 3, minutes: 70, tags: [art, shopping], setting: mixed, price: 0, hours: "11:00-21:00",
      why: "Pop-up shows in an old winery", about: "Creeper-covered sheds hold design shops, a cinema and cartoon exhibitions." }
  - { name: Songshan Cultural and Creative Park, is: gallery, area: Xinyi, at: [25.0438, 121.5607], fame: 3, minutes: 75, tags: [art, architecture, shopping], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "Designers in a tobacco factory", about: "Long 1937 corridors enclose a formal garden beside a lily pond." }
  - { name: Ningxia Night Market, is: market, area: Datong, at: [25.0560, 121.5153], fame: 3, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "17:30-23:30", best: evening,
      why: "Taro balls and sesame-oil chicken", about: "A short, tight row of carts that sticks to old Taiwanese recipes." }
  - { name: Yongkang Street, is: quarter, area: "Da'an", at: [25.0322, 121.5297], fame: 3, minutes: 60, tags: [food, shopping], setting: outdoor, price: 0, hours: "11:00-21:30",
      why: "Scallion pancakes and teapot shops", about: "Busy at the north end, it fades into lanes of Japanese professors' houses." }
  - { name: Taipei Zoo, is: zoo, area: Muzha, at: [24.9984, 121.5810], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 1, hours: "09:00-17:00; Jun 19-Jun 30 off", kids: great, effort: moderate,
      why: "Pangolins, pandas and black bears", about: "A large, green zoo in a valley; ride the shuttle to the top and walk down." }
  - { name: Xiaoyoukeng, aka: [Yangmingshan National Park], is: nature, area: Yangmingshan, at: [25.1765, 121.5475], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "09:00-16:30",
      why: "Fumaroles hissing by the path", about: "A yellow-stained crater at the foot of the trail up Qixing, the city's highest peak." }
  - { name: Qingtiangang, is: hike, area: Yangmingshan, at: [25.1668, 121.5741], fame: 3, minutes: 80, tags: [nature, animals], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate,
      why: "Wild buffalo on a lava plateau", about: "A stone path loops through open grassland; stay behind the fences and well clear of the animals." }
  - { name: Taipei Fine Arts Museum, is: gallery, area: Yuanshan, at: [25.0724, 121.5248], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:30; Sa 09:30-20:30",
      why: "Taiwanese art in stacked white tubes", about: "The island's first modern art museum has a children's centre in the basement." }
  - { name: Bopiliao Historic Block, is: quarter, area: Wanhua, at: [25.0368, 121.5021], fame: 3, minutes: 35, tags: [history, architecture], setting: mixed, price: 0, hours: "Tu-Su 09:00-18:00",
      why: "A red-brick street from Qing times", about: "Emptied shops and a clinic have been kept, with an old classroom and toys to try." }
  - { name: Red House, aka: [Red House Theater], is: landmark, area: Wanhua, at: [25.0420, 121.5069], fame: 3, minutes: 35, tags: [architecture, shopping], setting: indoor, price: 0, hours: "Tu-Su 11:00-20:00",
      why: "An eight-sided market of 1908", about: "Craft stalls fill the hall, and the city's gay bars fill the square behind." }
  - { name: National Taiwan Museum, is: museum, area: Zhongzheng, at: [25.0428, 121.5150], fame: 2, minutes: 90, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00", kids: great,
      why: "Dinosaurs in a banking hall", about: "One ticket covers wildlife and Indigenous collections under the dome and fossils in the old Land Bank opposite." }
  - { name: 228 Peace Memorial Park, is: park, area: Zhongzheng, at: [25.0408, 121.5152], fame: 2, minutes: 40, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Remembering the killings of 1947", about: "Ponds and pavilions surround the radio station, now a museum, from which the uprising spread." }
  - { name: "Martyrs' Shrine", aka: ["National Revolutionary Martyrs' Shrine"], is: landmark, area: Yuanshan, at: [25.0785, 121.5330], fame: 2, minutes: 45, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-17:00; Mar 28-Mar 29,Sep 2-Sep 3 off",
      why: "Rifle drill on the hour", about: "Sentries' boots have worn lines across the forecourt of this palace-style war memorial." }
  - { name: Lin An Tai Historical House, is: museum, area: Yuanshan, at: [25.0718, 121.5304], fame: 2, minutes: 45, tags: [architecture, history], setting: mixed, price: 0, hours: "Tu-Su 09:00-17:00",
      why: "A farmhouse moved brick by brick", about: "An 18th-century courtyard home with swallowtail eaves and a crescent pond." }
  - { name: Museum of Contemporary Art Taipei, aka: [MOCA Taipei], is: gallery, area: Datong, at: [25.0507, 121.5190], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Video art in old classrooms", about: "The brick building was a Japanese primary school and then the city hall." }
  - { name: Dadaocheng Wharf, is: viewpoint, area: Datong, at: [25.0567, 121.5075], fame: 2, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sundown over the Tamsui river", about: "Beyond the flood gate are cycle paths and bars in shipping containers." }
  - { name: "Da'an Forest Park", aka: [Daan Forest Park], is: park, area: "Da'an", at: [25.0310, 121.5358], fame: 2, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Egrets nesting in mid-town", about: "Banyans, a big playground and an island crowded with herons." }
  - { name: Jianguo Flower and Jade Markets, is: market, area: "Da'an", at: [25.0360, 121.5378], fame: 2, minutes: 60, tags: [shopping, local-life], setting: mixed, price: 0, hours: "Sa,Su 09:00-18:00", best: morning,
      why: "Orchids and bangles under a flyover", about: "A weekday car park becomes a kilometre of bonsai, tea and gem stalls." }
  - { name: Nanmen Market, is: market, area: Zhongzheng, at: [25.0322, 121.5183], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Su 07:30-18:00", best: morning,
      why: "Hams and rice dumplings", about: "Families who came from the mainland in 1949 buy their regional specialities here." }
  - { name: Taipei Botanical Garden, is: garden, area: Zhongzheng, at: [25.0319, 121.5095], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "06:00-20:00",
      why: "Lotus ponds and birdwatchers", about: "Shaded boardwalks run through palms first planted as a Japanese research nursery." }
  - { name: Shilin Official Residence gardens, aka: [Shilin Official Residence], is: garden, area: Shilin, at: [25.0948, 121.5305], fame: 2, minutes: 60, tags: [nature, history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Madame Chiang's rose beds", about: "The grounds of the presidential couple's camouflage-green house hold flower shows through the winter." }
  - { name: "Taipei Children's Amusement Park", is: theme-park, area: Shilin, at: [25.0972, 121.5150], fame: 1, minutes: 160, tags: [adventure], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "Gentle rides for pocket money", about: "A city-run funfair for the under-tens, paid for ride by ride with an EasyCard." }
eateries:
  - { name: Din Tai Fung Xinsheng, area: "Da'an", at: [25.0339, 121.5323], cuisine: [taiwanese, dumplings], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-20:30", kids: great, why: "Eighteen pleats to every dumpling", tip: "The original shop across Xinyi Road now does takeaway only." }
  - { name: Din Tai Fung Taipei 101, area: Xinyi, at: [25.0334, 121.5645], cuisine: [taiwanese, dumplings], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-20:30", why: "Take a number, then see the tower" }
  - { name: Yong Kang Beef Noodle, area: "Da'an", at: [25.0329, 121.5281], cuisine: [noodles], price: 2, serves: [lunch, dinner], hours: "11:00-20:30", why: "Sichuan-style broth since 1963" }
  - { name: Lan Jia Gua Bao, area: "Da'an", at: [25.0157, 121.5325], cuisine: [taiwanese], price: 1, serves: [lunch, dinner, snack], hours: "Tu-Su 11:00-22:00", why: "Choose lean, fat or half and half" }
  - { name: Fuhang Soy Milk, area: Zhongzheng, at: [25.0442, 121.5248], cuisine: [taiwanese], price: 1, serves: [breakfast], hours: "Tu-Su 05:30-12:30", why: "Thick flatbread worth the stair queue" }
  - { name: Jin Feng Braised Pork Rice, area: Zhongzheng, at: [25.0320, 121.5186], cuisine: [taiwanese], price: 1, serves: [lunch, dinner], hours: "11:00-23:00", why: "Lu rou fan with a stewed egg" }
  - { name: Hangzhou Xiaolong Tangbao, area: Zhongzheng, at: [25.0335, 121.5238], cuisine: [dumplings], price: 1, serves: [lunch, dinner], hours: "11:00-14:30,16:30-21:00", why: "Cheap steamers behind the memorial" }
  - { name: Liu Shandong Beef Noodles, area: Zhongzheng, at: [25.0457, 121.5138], cuisine: [noodles], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 08:00-19:30", why: "Fat noodles in a Kaifeng Street alley" }
  - { name: "Chang's Halal Beef Noodles", area: Zhongzheng, at: [25.0462, 121.5108], cuisine: [noodles], price: 1, serves: [lunch], diets: [halal], hours: "Mo-Sa 11:00-14:30", why: "Clear beef soup on Yanping South Road" }
  - { name: Ay-Chung Flour-Rice Noodle, area: Wanhua, at: [25.0433, 121.5077], cuisine: [taiwanese], price: 1, serves: [snack, lunch], hours: "09:00-22:00", why: "Vermicelli and chitterlings, standing" }
  - { name: Snow King, area: Wanhua, at: [25.0442, 121.5103], cuisine: [ice-cream], price: 1, serves: [snack], hours: "12:00-20:00", kids: great, why: "Ice cream from lychee to pig's knuckle" }
  - { name: Wang's Broth, aka: [Xiao Wang Zhu Gua], area: Wanhua, at: [25.0393, 121.4984], cuisine: [taiwanese], price: 1, serves: [lunch, dinner], hours: "We-Mo 09:30-20:00", why: "Dark pork rice in the Huaxi arcade" }
  - { name: Shin Yeh, area: Yuanshan, at: [25.0667, 121.5243], cuisine: [taiwanese], price: 3, serves: [lunch, dinner], hours: "11:00-15:00,17:00-21:00", book: advised, why: "Radish omelette and crab rice cake" }
  - { name: Yuan Huan Pien Oyster Omelette, area: Datong, at: [25.0564, 121.5153], cuisine: [taiwanese], price: 1, serves: [lunch, dinner], hours: "We-Su 12:00-14:30,16:30-23:30", why: "One big griddle going since 1965" }
  - { name: Fei Qian Wu, area: Datong, at: [25.0512, 121.5237], cuisine: [japanese], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:00-14:00,17:00-20:30", why: "Grilled eel at canteen prices" }
  - { name: Yang Shin Vegetarian, area: Datong, at: [25.0532, 121.5328], cuisine: [dim-sum], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:00,17:30-21:00", book: advised, why: "A full dim sum menu with no meat" }
  - { name: Lin Dong Fang Beef Noodles, area: "Da'an", at: [25.0472, 121.5430], cuisine: [noodles], price: 2, serves: [lunch, dinner], hours: "11:00-02:00", why: "Herbal broth with chilli beef butter" }
  - { name: Golden Formosa, area: Shilin, at: [25.1185, 121.5365], cuisine: [taiwanese], price: 3, serves: [lunch, dinner], hours: "Tu-Su 11:30-14:00,17:30-21:00", book: advised, why: "Twice-fried ribs in Tianmu" }
  - { name: Man Lai Hot Spring Ramen, area: Beitou, at: [25.1378, 121.5050], cuisine: [ramen], price: 1, serves: [lunch, dinner], hours: "Tu-Su 11:30-14:00,17:00-20:30", why: "Noodles and soft eggs after a bath" }
  - { name: Yao Yue Teahouse, area: Maokong, at: [24.9672, 121.5985], cuisine: [taiwanese, tea], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Tea-oil noodles in forest pavilions" }
dayTrips:
  - { name: Jiufen, aka: [Chiufen, Jinguashi], at: [25.1097, 121.8452], by: bus, minutes: 80,
      how: "Bus 965 runs from Ximen and Beimen to Jiufen and on to the Gold Museum.", about: "Gold-rush villages on a rainy mountainside above the north-east coast.",
      sights: [
        { name: Jiufen Old Street, is: quarter, at: [25.1097, 121.8452], fame: 5, minutes: 150, tags: [food, views, history], setting: mixed, price: 0, hours: "10:00-19:30", best: afternoon, effort: moderate,
          why: "Red lanterns down a stone stair", about: "A covered lane of taro-ball shops leads to teahouses facing the sea, all very crowded at dusk." },
        { name: Gold Museum, aka: [New Taipei City Gold Museum], is: museum, at: [25.1080, 121.8575], fame: 3, minutes: 100, tags: [history, science], setting: mixed, price: 1, hours: "Tu-Su 09:30-17:00", kids: great, effort: moderate,
          why: "Touch a 220-kilo ingot", about: "Jinguashi's mine buildings include a tunnel and an account of the Allied prisoners forced to work there." } ],
      eateries: [ { name: A-Mei Teahouse, at: [25.1086, 121.8436], cuisine: [tea, taiwanese], price: 2, serves: [lunch, snack], hours: "10:00-21:00", why: "Oolong in the much-photographed house" } ] }
  - { name: Tamsui, aka: [Danshui], at: [25.1700, 121.4400], by: metro, minutes: 50,
      how: "Stay on the red line to its northern terminus.", about: "A treaty port at the river mouth, where Taipei goes to watch the sunset.",
      sights: [
        { name: Fort San Domingo, aka: [Fort Santo Domingo], is: castle, at: [25.1753, 121.4329], fame: 3, minutes: 65, tags: [history, architecture], setting: mixed, price: 1, hours: "Tu-Su 09:30-17:00",
          why: "A Dutch keep turned British consulate", about: "The red fort of 1644 shares its lawn with the consul's verandaed house." },
        { name: Tamsui Old Street, is: quarter, at: [25.1697, 121.4405], fame: 3, minutes: 85, tags: [food, local-life], setting: outdoor, price: 0, hours: "10:00-21:00", kids: great,
          why: "Iron eggs and fried squid", about: "A waterfront of snack stands and sideshows facing Guanyin Mountain." },
        { name: "Tamsui Fisherman's Wharf", is: viewpoint, at: [25.1830, 121.4110], fame: 3, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
          why: "Last light on the Taiwan Strait", about: "A boardwalk and a sail-shaped footbridge, reached by bus or ferry." } ] }
  - { name: Yehliu and Keelung, at: [25.1700, 121.7200], by: bus, minutes: 85,
      how: "Take Kuo-Kuang bus 1815 to Yehliu, a local bus on to Keelung and the train back.", about: "Sculpted sandstone shores and a port known for its food stalls.",
      sights: [
        { name: Yehliu Geopark, aka: [Yehliu], is: nature, at: [25.2055, 121.6903], fame: 4, minutes: 105, tags: [nature, science], setting: outdoor, price: 1, hours: "09:00-17:00", best: morning, kids: great,
          why: "Mushroom rocks and the Queen's Head", about: "Wind and waves have cut a shadeless cape into stalks, candles and honeycomb." },
        { name: Miaokou Market, aka: [Keelung Night Market], is: market, at: [25.1283, 121.7432], fame: 3, minutes: 70, tags: [food], setting: outdoor, price: 0, hours: "12:00-23:00", best: afternoon,
          why: "Crab soup under yellow lanterns", about: "Numbered stalls with English signs line the approach to Dianji Temple." } ] }
