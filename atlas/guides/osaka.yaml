name: Osaka
aka: [Ōsaka]
depth: full
country: JP
region: asia
timeZone: Asia/Tokyo
at: [34.6680, 135.5013]
categories: [city]
tagline: Neon, griddles and merchant humour
expect: >-
  Osaka is a trading city that was flattened in 1945 and rebuilt without much thought for looks, so come for the food, the arcades and the evenings.
  People are more talkative and prices lower than in Tokyo, and Nara, Kobe and Himeji are easy by train.
  Dotonbori is shoulder to shoulder every night, summer is very humid, and much shuts from 29 December to 3 January. Small counters often take only cash.
highlights:
  - Takoyaki under the signs of Dotonbori
  - The moats and walls of Osaka Castle
  - Whale sharks at Kaiyukan
  - Fried skewers in Shinsekai
  - The Great Buddha and deer of Nara
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 4]
climate:
  highC: [10, 11, 14, 20, 25, 28, 32, 34, 30, 24, 18, 12]
  lowC: [3, 3, 6, 11, 16, 20, 25, 26, 22, 16, 10, 5]
  rainDays: [6, 6, 9, 9, 9, 11, 10, 7, 10, 8, 6, 6]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 12
  advice: >-
    The red Midosuji line joins Shin-Osaka, Umeda, Namba and Tennoji, and the JR Loop Line circles them.
    An ICOCA or Suica card works on every company's trains. Umeda and Namba are each several stations linked underground, so allow ten minutes to change. Stand on the right on escalators.
  links:
    - [Tempozan, Universal City, ferry, 30]
areas:
  - { name: Namba, aka: [Minami], at: [34.6665, 135.5025], stay: true, about: "The southern centre, where most of the eating and drinking happens." }
  - { name: Shinsaibashi, at: [34.6735, 135.5000], stay: true, about: "Shopping streets either side of the ginkgo-lined Midosuji avenue." }
  - { name: Umeda, aka: [Kita], at: [34.7030, 135.4970], stay: true, about: "Towers and department stores over the main railway stations." }
  - { name: Nakanoshima, at: [34.6925, 135.4990], about: "A river island of museums and early 20th-century civic buildings." }
  - { name: Tenma, at: [34.7040, 135.5120], about: "A neighbourhood of standing bars along one very long arcade." }
  - { name: Osaka Castle Park, aka: [Osakajo], at: [34.6860, 135.5250], about: "The largest green space in the centre." }
  - { name: Tennoji, aka: [Abeno], at: [34.6510, 135.5110], stay: true, about: "An old temple district with cheap hotels and a 300-metre tower." }
  - { name: Tsuruhashi, aka: [Ikuno], at: [34.6640, 135.5330], about: "The home of Japan's largest Korean community." }
  - { name: Tempozan, aka: [Osaka Bay], at: [34.6555, 135.4305], about: "The old harbour, on the Chuo line." }
  - { name: Universal City, at: [34.6670, 135.4360], about: "Hotels and restaurants at the theme park's gates." }
  - { name: Sumiyoshi, at: [34.6120, 135.5050], about: "Southern suburbs served by the last tram line." }
  - { name: Suita, at: [34.8090, 135.5320], about: "The site of Expo 70, on the monorail." }
  - { name: Minoh, aka: [Minoo], at: [34.8350, 135.4690], about: "A commuter town at the foot of the northern hills." }
  - { name: Ikeda, at: [34.8190, 135.4270], about: "A suburb 20 minutes from Umeda on the Hankyu line." }
hubs:
  - { name: Kansai International Airport, is: airport, code: KIX, at: [34.4347, 135.2441], by: train, minutes: 60, how: "Nankai trains run straight to Namba; the JR Haruka serves Tennoji and Osaka stations." }
  - { name: Itami Airport, aka: [Osaka International Airport], is: airport, code: ITM, at: [34.7908, 135.4420], by: bus, minutes: 45, how: "Limousine buses leave for Namba and Umeda two or three times an hour." }
  - { name: Shin-Osaka station, is: station, at: [34.7335, 135.5002], by: metro, minutes: 25, how: "Bullet trains stop here, seven stations from Namba on the Midosuji line." }
dishes:
  - { name: takoyaki, for: snack, about: "Batter balls with a piece of octopus, molten in the middle for longer than you expect." }
  - { name: okonomiyaki, for: meal, about: "A thick cabbage and pork pancake under brown sauce, mayonnaise and bonito flakes." }
  - { name: kushikatsu, for: meal, about: "Crumbed, fried skewers; where the sauce is shared, dip only once." }
  - { name: kitsune udon, for: meal, about: "Soft noodles in kelp and fish stock with a sheet of sweet fried tofu." }
  - { name: pressed sushi, for: meal, about: "Cured mackerel or eel squared off on rice in a wooden mould." }
  - { name: butaman, for: snack, about: "A large steamed pork and onion bun eaten with mustard." }
sights:
  - { name: Dotonbori, aka: [Dōtonbori, Glico sign], is: quarter, area: Namba, at: [34.6690, 135.5013], fame: 5, minutes: 85, tags: [food, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "The running man and a giant crab", about: "The old theatre street beside the canal is now all restaurants with outsize moving signs." }
  - { name: Osaka Castle, aka: [Osaka-jo], is: castle, area: Osaka Castle Park, at: [34.6873, 135.5259], fame: 5, minutes: 130, tags: [history, views], setting: mixed, price: 1, hours: "09:00-17:00; Dec 28-Jan 1 off", best: morning, effort: moderate, book: advised,
      why: "Hideyoshi's stronghold behind two moats", about: "The colossal walls date from the 1620s, and the keep is a concrete museum of 1931." }
  - { name: Universal Studios Japan, aka: [USJ, Super Nintendo World], is: theme-park, area: Universal City, at: [34.6668, 135.4355], fame: 5, minutes: 480, tags: [adventure], setting: outdoor, price: 4, hours: "09:00-19:00", kids: great, book: required,
      why: "Mario's world and Hogwarts", about: "One of the busiest parks anywhere, whose gates often open before the stated time.", tip: "Nintendo World may need a timed slot from the app or an Express Pass." }
  - { name: Osaka Aquarium Kaiyukan, aka: [Kaiyukan], is: aquarium, area: Tempozan, at: [34.6545, 135.4290], fame: 4, minutes: 140, tags: [animals], setting: indoor, price: 2, hours: "10:00-20:00", kids: great, book: advised,
      why: "Spiral down round the whale sharks", about: "Tanks arranged like the Pacific rim surround one that is nine metres deep." }
  - { name: Umeda Sky Building, aka: [Kuchu Teien Observatory], is: viewpoint, area: Umeda, at: [34.7053, 135.4897], fame: 4, minutes: 65, tags: [views, architecture], setting: mixed, price: 2, hours: "09:30-22:30", best: sunset,
      why: "Escalators across thin air", about: "An open ring-shaped deck joins two towers at 173 metres." }
  - { name: Shinsekai, is: quarter, area: Tennoji, at: [34.6520, 135.5062], fame: 4, minutes: 65, tags: [food, local-life], setting: outdoor, price: 0, hours: "10:00-23:00", best: afternoon,
      why: "1912's idea of the future", about: "Gaudy skewer shops, shooting galleries and statues of the lucky imp Billiken." }
  - { name: Kuromon Market, aka: [Kuromon Ichiba], is: market, area: Namba, at: [34.6654, 135.5069], fame: 4, minutes: 55, tags: [food, shopping], setting: indoor, price: 0, hours: "09:00-17:00; Jan 1-Jan 3 off", best: morning,
      why: "Scallops grilled while you wait", about: "A covered street of fishmongers that now sells chiefly to visitors, at prices to match." }
  - { name: Shitennoji, aka: [Shitennō-ji], is: temple, area: Tennoji, at: [34.6540, 135.5160], fame: 4, minutes: 60, tags: [religion, history], setting: outdoor, price: 1, hours: "08:30-16:00",
      why: "A temple plan unchanged since 593", about: "Prince Shotoku's foundation has been rebuilt many times, and holds a flea market on the 21st and 22nd." }
  - { name: Sumiyoshi Taisha, is: temple, area: Sumiyoshi, at: [34.6125, 135.4930], fame: 4, minutes: 65, tags: [religion, architecture], setting: outdoor, price: 0, hours: "06:30-17:00",
      why: "A steep red bridge to the sea gods", about: "Four bark-roofed halls keep a style older than Buddhism in Japan.", tip: "The Hankai tram from Tennoji stops at the gate." }
  - { name: Shinsaibashi-suji, is: shop, area: Shinsaibashi, at: [34.6725, 135.5013], fame: 4, minutes: 60, tags: [shopping], setting: indoor, price: 0, hours: "11:00-20:30",
      why: "Six hundred metres of roofed shops", about: "Chemists and chain stores lead to the art deco Daimaru and its floor of cartoon characters." }
  - { name: Hozenji Yokocho, aka: [Hozen-ji], is: temple, area: Namba, at: [34.6679, 135.5026], fame: 3, minutes: 20, tags: [religion, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Splash a statue furred with moss", about: "A lantern-lit shrine and a flagstoned alley, one block from the din." }
  - { name: Namba Yasaka Shrine, is: temple, area: Namba, at: [34.6615, 135.4967], fame: 3, minutes: 25, tags: [religion, architecture], setting: outdoor, price: 0, hours: "06:30-17:00", kids: great,
      why: "A stage inside a lion's jaws", about: "The 12-metre head is said to swallow bad luck." }
  - { name: Tsutenkaku, aka: [Tsūtenkaku], is: viewpoint, area: Tennoji, at: [34.6525, 135.5063], fame: 3, minutes: 60, tags: [views], setting: indoor, price: 1, hours: "10:00-20:00", kids: great, book: advised,
      why: "A kitsch tower with a tube slide", about: "Rebuilt by local subscription in 1956, it forecasts the weather with coloured lights." }
  - { name: Abeno Harukas, aka: [Harukas 300], is: viewpoint, area: Tennoji, at: [34.6459, 135.5135], fame: 3, minutes: 65, tags: [views], setting: indoor, price: 2, hours: "09:00-22:00", best: sunset,
      why: "See as far as Kobe and Kyoto", about: "Three glass-walled floors on top of Osaka's tallest building." }
  - { name: Osaka Museum of Housing and Living, is: museum, area: Tenma, at: [34.7105, 135.5113], fame: 3, minutes: 70, tags: [history, local-life], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00; Dec 29-Jan 3 off", kids: great,
      why: "An 1830s street on the ninth floor", about: "Full-size shops and a bathhouse under a sky that turns from day to night." }
  - { name: Osaka Museum of History, is: museum, area: Osaka Castle Park, at: [34.6826, 135.5208], fame: 3, minutes: 85, tags: [history, views], setting: indoor, price: 1, hours: "We-Mo 09:30-17:00; Dec 28-Jan 4 off",
      why: "From ancient capital to jazz age", about: "Life-size sets descend through the centuries, with the castle framed in each stairwell." }
  - { name: Nakanoshima Museum of Art, is: gallery, area: Nakanoshima, at: [34.6922, 135.4912], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Dec 29-Jan 1 off",
      why: "A black box guarded by a space cat", about: "Changing shows of modern art and design, sometimes drawn from its Saeki and Modigliani holdings." }
  - { name: Tombori River Cruise, is: boat, area: Namba, at: [34.6691, 135.5028], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 2, hours: "11:00-21:00; Jul 13,Jul 24-Jul 25 off", kids: great,
      why: "Nine bridges in twenty minutes", about: "Open yellow boats leave from below the Don Quijote Ferris wheel." }
  - { name: Amerikamura, aka: [Amemura], is: quarter, area: Shinsaibashi, at: [34.6721, 135.4980], fame: 3, minutes: 55, tags: [shopping, music], setting: outdoor, price: 0, hours: "12:00-20:00",
      why: "Vintage denim and record shops", about: "Teenagers gather at a concrete triangle of park under lamp posts shaped like people." }
  - { name: Den Den Town, aka: [Nipponbashi], is: shop, area: Namba, at: [34.6600, 135.5058], fame: 3, minutes: 70, tags: [shopping], setting: mixed, price: 0, hours: "11:00-19:30",
      why: "Figurines, cards and old consoles", about: "The electrical district has turned to anime, model kits and capsule toys." }
  - { name: Tenjinbashi-suji, is: market, area: Tenma, at: [34.7040, 135.5113], fame: 3, minutes: 70, tags: [local-life, food, shopping], setting: indoor, price: 0, hours: "10:00-20:00",
      why: "Japan's longest shopping arcade", about: "Two and a half kilometres of croquette stands, tea dealers and cheap socks." }
  - { name: Minoh Falls walk, aka: [Minoo Park, Minoh Park], is: hike, area: Minoh, at: [34.8360, 135.4700], fame: 3, minutes: 135, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great, effort: moderate,
      why: "A maple gorge ending at a waterfall", about: "A paved path climbs gently for 2.7 kilometres from the Hankyu station, past sellers of fried maple leaves." }
  - { name: "Expo '70 Park", aka: [Expo Commemoration Park, Tower of the Sun], is: park, area: Suita, at: [34.8085, 135.5323], fame: 3, minutes: 130, tags: [art, nature], setting: outdoor, price: 1, hours: "Th-Tu 09:30-17:00; Dec 27-Jan 1 off", kids: great,
      why: "Taro Okamoto's three-faced tower", about: "Woods, play structures and a Japanese garden cover the old fairground.", tip: "Reserve ahead to see the Tree of Life inside the tower." }
  - { name: Cup Noodles Museum, aka: [CupNoodles Museum Osaka Ikeda], is: museum, area: Ikeda, at: [34.8180, 135.4267], fame: 3, minutes: 80, tags: [food, science], setting: indoor, price: 1, hours: "We-Mo 09:30-16:30; Dec 24-Jan 4 off", kids: great,
      why: "Design and seal your own pot", about: "It stands near the shed where Momofuku Ando invented instant ramen in 1958." }
  - { name: teamLab Botanical Garden, is: gallery, area: Sumiyoshi, at: [34.6115, 135.5205], fame: 3, minutes: 80, tags: [art, nature], setting: outdoor, price: 2, hours: "19:45-21:30; Oct-Feb 18:30-21:00", best: evening, kids: great, book: advised,
      why: "Glowing eggs in a dark wood", about: "Light works around the lake in Nagai Park respond to touch and wind; a few nights a month are closed." }
  - { name: Museum of Oriental Ceramics, is: museum, area: Nakanoshima, at: [34.6935, 135.5055], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:30-17:00; Dec 28-Jan 4 off", kids: dull,
      why: "Celadon shown in natural light", about: "The Ataka collection of Chinese and Korean pots includes two national treasures.", tip: "It closes for weeks between exhibitions, so check the calendar." }
  - { name: Nakanoshima Park, aka: [Osaka City Central Public Hall], is: park, area: Nakanoshima, at: [34.6925, 135.5075], fame: 2, minutes: 45, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Roses between two rivers", about: "Lawns run east from the red-brick public hall of 1918, flowering in May and October." }
  - { name: National Museum of Art, aka: ["National Museum of Art, Osaka"], is: gallery, area: Nakanoshima, at: [34.6917, 135.4920], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00; Dec 28-Jan 4 off", kids: dull,
      why: "Post-war art wholly underground", about: "César Pelli's steel reeds mark the way down to Gutai painting and visiting exhibitions." }
  - { name: Osaka Science Museum, is: museum, area: Nakanoshima, at: [34.6912, 135.4915], fame: 2, minutes: 95, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 28-Jan 4 off", kids: great,
      why: "Magnets, mirrors and a planetarium", about: "Four floors of experiments that mostly explain themselves without Japanese." }
  - { name: National Museum of Ethnology, aka: [Minpaku], is: museum, area: Suita, at: [34.8128, 135.5297], fame: 2, minutes: 130, tags: [history, art, music], setting: indoor, price: 1, hours: "Th-Tu 10:00-17:00; Dec 28-Jan 4 off",
      why: "Round the world in masks and boats", about: "Thousands of objects stand out of their cases, from a Pacific canoe to an Ainu house." }
  - { name: Osaka Tenmangu, is: temple, area: Tenma, at: [34.6960, 135.5127], fame: 2, minutes: 30, tags: [religion], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "Where students pray before exams", about: "The shrine of the god of learning launches the Tenjin river festival each July." }
  - { name: Doguyasuji, aka: [Sennichimae Doguyasuji], is: shop, area: Namba, at: [34.6638, 135.5035], fame: 2, minutes: 40, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-18:00; Dec 31-Jan 3 off",
      why: "Knives and plastic sushi", about: "The arcade where restaurants buy their pans, lanterns and window displays." }
  - { name: Tsuruhashi Market and Korea Town, aka: [Ikuno Korea Town], is: market, area: Tsuruhashi, at: [34.6650, 135.5310], fame: 2, minutes: 80, tags: [food, local-life], setting: mixed, price: 0, hours: "Th-Tu 10:00-17:30",
      why: "Kimchi tubs under the tracks", about: "Dim post-war passages by the station, with a brighter street of Korean snacks 15 minutes on." }
  - { name: Tempozan Ferris Wheel, is: ride, area: Tempozan, at: [34.6563, 135.4310], fame: 2, minutes: 30, tags: [views], setting: mixed, price: 1, hours: "10:00-21:00", kids: great,
      why: "Docks and bridges from 112 metres", about: "One turn takes a quarter of an hour, and a few cabins are transparent." }
  - { name: Kids Plaza Osaka, is: museum, area: Tenma, at: [34.7042, 135.5098], fame: 1, minutes: 140, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 28-Jan 2 off", kids: great,
      why: "A Hundertwasser castle to clamber on", about: "Children can run a shop, deliver post and stand inside a bubble." }
  - { name: Spa World, is: spa, area: Tennoji, at: [34.6500, 135.5057], fame: 2, minutes: 130, tags: [wellness], setting: indoor, price: 2, hours: "10:00-24:00",
      why: "Bathe in mock Rome or mock Persia", about: "Men and women swap two floors of themed nude baths each month, and tattoos are barred." }
  - { name: Keitakuen Garden, aka: [Keitakuen], is: garden, area: Tennoji, at: [34.6497, 135.5118], fame: 2, minutes: 35, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 29-Jan 1 off",
      why: "The Sumitomo family's pond garden", about: "A strolling circuit behind the city art museum, with Harukas reflected in the water." }
  - { name: Umekita Park, aka: [Grand Green Osaka], is: park, area: Umeda, at: [34.7040, 135.4928], fame: 2, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A lawn where the freight yard was", about: "Paddling fountains and a long SANAA canopy, right outside Osaka Station." }
  - { name: Ohatsu Tenjin, aka: [Tsuyu no Tenjinsha], is: temple, area: Umeda, at: [34.6993, 135.5007], fame: 1, minutes: 20, tags: [religion, history], setting: outdoor, price: 0, hours: "06:00-23:00",
      why: "A lovers' shrine among the bars", about: "The double suicide here in 1703 gave Chikamatsu his best-known puppet play." }
  - { name: Kamigata Ukiyo-e Museum, is: gallery, area: Namba, at: [34.6680, 135.5022], fame: 1, minutes: 35, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-18:00; Dec 29-Jan 3 off", kids: dull,
      why: "Unflattering prints of kabuki stars", about: "A narrow private house devoted to Osaka's own school of woodblock portraits." }
eateries:
  - { name: Mizuno, area: Namba, at: [34.6684, 135.5032], cuisine: [okonomiyaki], price: 2, serves: [lunch, dinner], hours: "Fr-We 11:00-21:30; Dec 31-Jan 1 off", why: "Yam-batter okonomiyaki since 1945" }
  - { name: Ajinoya, area: Namba, at: [34.6680, 135.5009], cuisine: [okonomiyaki], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:00-22:00; Dec 31-Jan 2 off", book: advised, why: "Fluffy pancakes and fried noodles" }
  - { name: Dotonbori Imai, area: Namba, at: [34.6686, 135.5027], cuisine: [udon], price: 2, serves: [lunch, dinner], hours: "Th-Mo 11:30-21:00", why: "Kitsune udon behind a willow tree" }
  - { name: Kani Doraku Honten, area: Namba, at: [34.6688, 135.5015], cuisine: [seafood, japanese], price: 4, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Crab six ways under the waving sign" }
  - { name: Takoyaki Wanaka Sennichimae, area: Namba, at: [34.6652, 135.5035], cuisine: [takoyaki], price: 1, serves: [snack], hours: "10:30-21:00", kids: great, why: "Octopus balls off copper plates" }
  - { name: 551 Horai Honten, area: Namba, at: [34.6665, 135.5013], cuisine: [chinese], price: 1, serves: [lunch, dinner, snack], hours: "We-Mo 11:00-21:00", why: "The pork bun that everyone takes home" }
  - { name: Jiyuken, area: Namba, at: [34.6665, 135.5024], cuisine: [yoshoku], price: 1, serves: [lunch], hours: "Tu-Su 11:00-19:30", why: "Curry rice with a raw egg, since 1910" }
  - { name: Hokkyokusei, area: Shinsaibashi, at: [34.6700, 135.4988], cuisine: [yoshoku], price: 2, serves: [lunch, dinner], hours: "11:30-21:00; Dec 31-Jan 1 off", kids: great, why: "Omelette rice on tatami" }
  - { name: Usami-tei Matsubaya, area: Shinsaibashi, at: [34.6778, 135.5025], cuisine: [udon], price: 1, serves: [lunch], hours: "Mo-Sa 11:00-17:00; Dec 30-Jan 4 off", why: "The shop that first put tofu on udon" }
  - { name: Paprika Shokudo Vegan, area: Shinsaibashi, at: [34.6768, 135.4955], cuisine: [japanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:30,17:30-21:00", why: "Soya karaage and rice bowls" }
  - { name: Green Earth, area: Shinsaibashi, at: [34.6800, 135.4990], cuisine: [cafe], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-15:00; Dec 29-Jan 4 off", why: "Meat-free set lunches since 1991" }
  - { name: Kushikatsu Daruma Shinsekai, area: Tennoji, at: [34.6521, 135.5060], cuisine: [kushikatsu], price: 2, serves: [lunch, dinner], hours: "11:00-22:00; Jan 1 off", why: "Skewers from the scowling chef" }
  - { name: Yaekatsu, area: Tennoji, at: [34.6497, 135.5060], cuisine: [kushikatsu], price: 1, serves: [lunch, dinner], hours: "Fr-Tu 10:30-20:30", why: "Miso beef tendon in Janjan alley" }
  - { name: Okonomiyaki Kiji Umeda, area: Umeda, at: [34.7033, 135.4980], cuisine: [okonomiyaki], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:30", why: "Modan-yaki beneath the railway" }
  - { name: Hanadako, area: Umeda, at: [34.7030, 135.4978], cuisine: [takoyaki], price: 1, serves: [snack], hours: "10:00-21:45", why: "Takoyaki lost under spring onion" }
  - { name: Harukoma, area: Tenma, at: [34.7078, 135.5113], cuisine: [sushi], price: 2, serves: [lunch, dinner], hours: "We-Mo 11:00-21:00", why: "Thick-cut sushi ordered on slips" }
  - { name: Endo Sushi, area: Nakanoshima, at: [34.6850, 135.4790], cuisine: [sushi], price: 2, serves: [breakfast, lunch], hours: "Mo,Tu,Th-Sa 06:30-13:30; Dec 31-Jan 4 off", why: "Five-piece plates at the fish market" }
  - { name: Tsuruichi, area: Tsuruhashi, at: [34.6657, 135.5295], cuisine: [yakiniku], price: 3, serves: [lunch, dinner], hours: "Th-Mo 11:30-21:30", why: "Beef and offal over clay braziers" }
  - { name: Naniwa Kuishinbo Yokocho, area: Tempozan, at: [34.6558, 135.4303], cuisine: [japanese], price: 1, serves: [lunch, dinner], hours: "11:00-20:00", kids: great, why: "Local staples in a mock 1960s alley" }
  - { name: Marufuku Coffee Sennichimae, area: Namba, at: [34.6679, 135.5046], cuisine: [cafe], price: 1, serves: [breakfast, snack], hours: "08:00-22:00", why: "Very dark coffee and hotcakes" }
dayTrips:
  - { name: Nara, at: [34.6850, 135.8400], by: train, minutes: 55,
      how: "Kintetsu rapid expresses run from Osaka-Namba to Kintetsu Nara, five minutes from the park.", about: "Japan's eighth-century capital, where temples stand in a park full of deer.",
      sights: [
        { name: Todai-ji, aka: [Tōdai-ji, Great Buddha], is: temple, at: [34.6880, 135.8398], fame: 5, minutes: 75, tags: [religion, history, architecture], setting: mixed, price: 1, hours: "08:00-17:00", kids: great,
          why: "A 15-metre bronze in a vast timber hall", about: "The Buddha was dedicated in 752, and children squeeze through a pillar hole the size of its nostril." },
        { name: Nara Park, is: park, at: [34.6850, 135.8430], fame: 4, minutes: 55, tags: [animals, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Deer that bow for crackers", about: "Over a thousand wild sika roam here, and they nip if kept waiting." },
        { name: Kasuga Taisha, is: temple, at: [34.6814, 135.8484], fame: 4, minutes: 60, tags: [religion, nature], setting: outdoor, price: 1, hours: "09:00-16:00",
          why: "Three thousand lanterns in a forest", about: "The vermilion shrine of the Fujiwara family lies at the end of a mossy avenue." },
        { name: Naramachi, is: quarter, at: [34.6775, 135.8305], fame: 3, minutes: 55, tags: [history, shopping], setting: outdoor, price: 0, hours: "10:00-17:00",
          why: "Lattice-fronted merchants' houses", about: "Red cloth monkeys hang from the eaves of craft shops and sake brewers." } ],
      eateries: [ { name: Kamameshi Shizuka, at: [34.6848, 135.8365], cuisine: [japanese], price: 2, serves: [lunch], hours: "We-Mo 11:00-15:00", why: "Rice cooked in your own iron pot" } ] }
  - { name: Himeji, at: [34.8370, 134.6920], by: train, minutes: 95,
      how: "The JR Special Rapid from Osaka Station takes about an hour, and the castle is straight up the avenue.", about: "A town built around the most complete castle left in Japan.",
      sights: [
        { name: Himeji Castle, is: castle, at: [34.8378, 134.6928], fame: 4, minutes: 140, tags: [history, architecture], setting: mixed, price: 2, hours: "09:00-17:00; Dec 29-Dec 30 off", effort: moderate, best: morning,
          why: "The white keep of 1609, never burned", about: "A maze of gates leads to six floors of bare timber, climbed in socks by very steep stairs." },
        { name: Koko-en, is: garden, at: [34.8378, 134.6897], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00; Dec 29-Dec 30 off",
          why: "Nine walled gardens by the moat", about: "They were laid out in 1992 on the plots of samurai houses." } ],
      eateries: [ { name: Kassui-ken, at: [34.8382, 134.6900], cuisine: [japanese], price: 2, serves: [lunch], hours: "11:00-15:00; Dec 29-Dec 30 off", why: "Conger eel above the carp pond" } ] }
  - { name: Kobe, at: [34.6950, 135.1930], by: train, minutes: 55, around: metro,
      how: "Hanshin trains run direct from Osaka-Namba to Kobe-Sannomiya.", about: "A port between mountains and sea, opened to foreign traders in 1868.",
      sights: [
        { name: Kitano Ijinkan, aka: [Kitano-cho], is: quarter, at: [34.7010, 135.1900], fame: 3, minutes: 80, tags: [architecture, history], setting: mixed, price: 1, hours: "09:30-17:00", effort: moderate,
          why: "Western merchants' hillside villas", about: "A score of clapboard and brick houses survive, each with its own ticket." },
        { name: Nunobiki Herb Gardens and Ropeway, is: garden, at: [34.7047, 135.1938], fame: 3, minutes: 105, tags: [views, nature], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great,
          why: "Ride over a waterfall, walk down", about: "Gondolas from beside Shin-Kobe station rise to terraces above the bay, except during a few weeks of winter maintenance." },
        { name: Meriken Park, aka: [Kobe Port Tower], is: park, at: [34.6823, 135.1885], fame: 3, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
          why: "A quay left as the 1995 quake broke it", about: "The waterfront around the red Port Tower is ten minutes from Chinatown." } ],
      eateries: [ { name: Mouriya Honten, at: [34.6932, 135.1912], cuisine: [steak, teppanyaki], price: 4, serves: [lunch, dinner], hours: "11:00-21:30", book: advised, why: "Kobe beef seared in front of you" } ] }
