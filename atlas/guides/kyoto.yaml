name: Kyoto
aka: [京都, Kyōto, Kioto]
depth: full
country: JP
region: asia
timeZone: Asia/Tokyo
at: [35.0045, 135.7660]
categories: [city]
tagline: Temples, moss and lantern-lit lanes
expect: >-
  Japan's capital for a thousand years is an ordinary modern city in the middle, with its temples and gardens around
  the rim where the hills begin. The famous few are packed from 09:00 to 16:00, above all for the blossom and the
  maples, yet a temple five minutes away can be empty. Start early and take one side of town a day, since most gates
  shut by 17:00. Summer is stifling, and in winter you will want thick socks for the wooden floors.
highlights: [The endless red gates of Fushimi Inari, The Golden Pavilion in its pond, Dusk among Gion's teahouses, Bamboo and river views in Arashiyama, Matcha beside a raked Zen garden]
bestMonths: [3, 4, 5, 10, 11]
nights: [3, 5]
climate:
  highC: [9, 10, 14, 20, 25, 28, 32, 34, 29, 23, 17, 12]
  lowC: [2, 2, 4, 9, 15, 19, 24, 25, 21, 14, 8, 4]
  rainDays: [6, 7, 10, 9, 10, 12, 12, 8, 10, 8, 6, 7]
transport:
  mode: bus
  kmh: 15
  accessMinutes: 10
  advice: >-
    An Icoca or Suica card works on everything. Buses reach nearly every temple but are slow and often full, so take
    the two subway lines or the Keihan, Hankyu and JR trains as far as they go. Board most buses at the back and pay
    as you leave. A short taxi ride is good value for three, and suitcases do not belong on the buses.
  links:
    - [Arashiyama, Downtown, train, 40]
    - [Arashiyama, Gion, train, 45]
    - [Arashiyama, Southern Higashiyama, train, 55]
    - [Arashiyama, Okazaki, train, 50]
    - [Arashiyama, Northern Higashiyama, train, 60]
    - [Arashiyama, Kyoto Station, train, 35]
    - [Arashiyama, Inari, train, 50]
    - [Arashiyama, Fushimi, train, 60]
    - [Arashiyama, Nijo, train, 35]
    - [Arashiyama, Imperial Park, train, 45]
    - [Arashiyama, Nishijin, train, 45]
    - [Arashiyama, Shimogamo, train, 55]
    - [Arashiyama, Ichijoji, train, 70]
    - [Arashiyama, Kinugasa, tram, 40]
    - [Arashiyama, Uzumasa, tram, 25]
    - [Arashiyama, Katsura, bus, 30]
    - [Inari, Downtown, train, 28]
    - [Inari, Gion, train, 25]
    - [Inari, Southern Higashiyama, train, 32]
    - [Inari, Okazaki, train, 38]
    - [Inari, Northern Higashiyama, train, 45]
    - [Inari, Kyoto Station, train, 20]
    - [Inari, Fushimi, train, 28]
    - [Inari, Nijo, train, 38]
    - [Inari, Imperial Park, train, 38]
    - [Inari, Nishijin, train, 50]
    - [Inari, Shimogamo, train, 40]
    - [Inari, Ichijoji, train, 50]
    - [Inari, Kinugasa, train, 55]
    - [Inari, Uzumasa, train, 45]
    - [Inari, Katsura, train, 55]
    - [Fushimi, Downtown, train, 35]
    - [Fushimi, Gion, train, 32]
    - [Fushimi, Southern Higashiyama, train, 42]
    - [Fushimi, Okazaki, train, 45]
    - [Fushimi, Northern Higashiyama, train, 55]
    - [Fushimi, Kyoto Station, train, 30]
    - [Fushimi, Nijo, train, 45]
    - [Fushimi, Imperial Park, train, 40]
    - [Fushimi, Nishijin, train, 55]
    - [Fushimi, Shimogamo, train, 45]
    - [Fushimi, Ichijoji, train, 60]
    - [Fushimi, Kinugasa, train, 65]
    - [Fushimi, Uzumasa, train, 55]
    - [Fushimi, Katsura, train, 60]
    - [Uzumasa, Downtown, train, 35]
    - [Uzumasa, Gion, train, 40]
    - [Uzumasa, Southern Higashiyama, train, 50]
    - [Uzumasa, Okazaki, train, 40]
    - [Uzumasa, Northern Higashiyama, train, 55]
    - [Uzumasa, Kyoto Station, train, 30]
    - [Uzumasa, Nijo, train, 28]
    - [Uzumasa, Imperial Park, train, 40]
    - [Uzumasa, Shimogamo, train, 50]
    - [Uzumasa, Ichijoji, train, 65]
    - [Uzumasa, Kinugasa, tram, 30]
    - [Uzumasa, Nishijin, tram, 40]
    - [Katsura, Downtown, train, 40]
    - [Katsura, Gion, train, 45]
    - [Katsura, Southern Higashiyama, train, 55]
    - [Katsura, Okazaki, train, 55]
    - [Katsura, Northern Higashiyama, train, 70]
    - [Katsura, Nijo, train, 45]
    - [Katsura, Imperial Park, train, 50]
    - [Katsura, Shimogamo, train, 60]
    - [Katsura, Ichijoji, train, 75]
    - [Ichijoji, Downtown, train, 40]
    - [Ichijoji, Gion, train, 38]
    - [Ichijoji, Southern Higashiyama, train, 48]
    - [Ichijoji, Kyoto Station, train, 50]
    - [Ichijoji, Nijo, train, 48]
    - [Kyoto Station, Downtown, metro, 20]
    - [Kyoto Station, Imperial Park, metro, 25]
    - [Kyoto Station, Nijo, metro, 27]
    - [Kyoto Station, Okazaki, metro, 32]
    - [Kyoto Station, Shimogamo, metro, 35]
    - [Kyoto Station, Nishijin, metro, 35]
    - [Kyoto Station, Kinugasa, metro, 45]
    - [Nijo, Downtown, metro, 20]
    - [Nijo, Okazaki, metro, 27]
    - [Nijo, Gion, metro, 25]
    - [Shimogamo, Gion, train, 28]
    - [Shimogamo, Downtown, train, 28]
areas:
  - { name: Downtown, aka: [Kawaramachi, Shijo, Nakagyo, Karasuma], at: [35.0055, 135.7665], stay: true,
      about: "Covered arcades, the food market and most of the restaurants, a short walk from the river." }
  - { name: Gion, aka: [祇園], at: [35.0035, 135.7760], stay: true,
      about: "The main geisha district, with wooden teahouses between the river and Yasaka Shrine." }
  - { name: Southern Higashiyama, aka: [Higashiyama, 東山], at: [34.9965, 135.7795], stay: true,
      about: "Stone lanes and temples on the eastern slopes, the prettiest and busiest part of the city." }
  - { name: Okazaki, aka: [岡崎, Nanzenji], at: [35.0125, 135.7870],
      about: A canal-side museum quarter that leads up to the Zen halls of Nanzen-ji. }
  - { name: Northern Higashiyama, aka: [Ginkakuji], at: [35.0245, 135.7960],
      about: Quiet houses and small temples along the Philosopher's Path. }
  - { name: Arashiyama, aka: [嵐山, Sagano], at: [35.0165, 135.6740],
      about: "The court's old retreat on the western edge, where the river leaves its gorge." }
  - { name: Inari, aka: [Fushimi Inari, Fukakusa, Tofukuji], at: [34.9700, 135.7730],
      about: "The shrine mountain in the south-east, with the maple valley of Tofuku-ji at its foot." }
  - { name: Kinugasa, aka: [衣笠, Kinkakuji, Omuro], at: [35.0350, 135.7230],
      about: A road along the north-western hills that links three great temples. }
  - { name: Kyoto Station, aka: [Shimogyo, Umekoji], at: [34.9870, 135.7560], stay: true,
      about: "Plain but handy for day trips, with huge temple halls and the best outings for children." }
  - { name: Nijo, aka: [二条], at: [35.0120, 135.7500],
      about: Workaday streets around the shogun's moated palace. }
  - { name: Imperial Park, aka: [Gosho, Kamigyo, 御所], at: [35.0230, 135.7630],
      about: "The emperors' walled park, with old tea, incense and paper shops to its south." }
  - { name: Nishijin, aka: [西陣, Murasakino, Kitano], at: [35.0360, 135.7430],
      about: The weavers' district of latticed town houses and bathhouses. }
  - { name: Shimogamo, aka: [下鴨, Demachiyanagi, Kitayama], at: [35.0400, 135.7680],
      about: Grassy river banks and the two ancient Kamo shrines. }
  - { name: Ichijoji, aka: [一乗寺, Shugakuin], at: [35.0460, 135.7970],
      about: A student suburb with hermits' gardens up the hill and ramen shops below. }
  - { name: Fushimi, aka: [伏見, Chushojima, Momoyama], at: [34.9310, 135.7610],
      about: An old river port that brews sake from its soft spring water. }
  - { name: Katsura, aka: [桂, Matsuo], at: [34.9880, 135.6970],
      about: "Western suburbs that hide two of Japan's finest gardens, both seen only by reservation." }
  - { name: Uzumasa, aka: [太秦], at: [35.0160, 135.7080],
      about: "The film studio district, on the tram line to Arashiyama." }
hubs:
  - { name: Kansai International Airport, aka: [Kansai Airport, Osaka Kansai, 関西国際空港],
      is: airport, code: KIX, at: [34.4347, 135.2441], by: train, minutes: 105,
      how: "The JR Haruka express reaches Kyoto Station in about 80 minutes, twice an hour." }
  - { name: Osaka Itami Airport, aka: [Itami Airport, Osaka International Airport, 伊丹空港],
      is: airport, code: ITM, at: [34.7855, 135.4382], by: bus, minutes: 75,
      how: An airport coach runs to the south side of Kyoto Station in about 50 minutes. }
  - { name: Kobe Airport, aka: [神戸空港],
      is: airport, code: UKB, at: [34.6328, 135.2239], by: train, minutes: 105,
      how: "Take the Port Liner to Sannomiya, then a JR Special Rapid train to Kyoto." }
  - { name: Kyoto Station, aka: [Kyōto Station, 京都駅, JR Kyoto, Kyoto Eki],
      is: station, at: [34.9858, 135.7588], by: metro, minutes: 20,
      how: "Shijo is two stops north on the Karasuma line. Bullet trains use the southern, Hachijo side." }
  - { name: Kyoto-Kawaramachi Station, aka: [Kawaramachi Station, Hankyu Kawaramachi, 京都河原町駅],
      is: station, at: [35.0038, 135.7687], by: walk, minutes: 5,
      how: Hankyu trains from Osaka-Umeda end beneath the main shopping street. }
  - { name: Gion-Shijo Station, aka: [Keihan Gion-Shijo, 祇園四条駅],
      is: station, at: [35.0035, 135.7722], by: walk, minutes: 10,
      how: Keihan trains from Osaka and Fushimi stop at the east end of Shijo Bridge. }
  - { name: Kyoto Station Hachijo Exit bus stops, aka: [Kyoto Station Hachijoguchi, 京都駅八条口],
      is: coach, at: [34.9840, 135.7595], by: metro, minutes: 22,
      how: "Most night coaches and airport buses stop on the station's south side, while JR's own use the north." }
  - { name: Osaka Tempozan Cruise Terminal, aka: [Port of Osaka, 天保山客船ターミナル],
      is: port, at: [34.6570, 135.4310], by: train, minutes: 90,
      how: "Kyoto is inland. Take the Chuo line from Osakako to Bentencho, then JR by way of Osaka Station." }
dishes:
  - { name: kaiseki, for: meal,
      about: "A long procession of small seasonal courses, far cheaper at lunch than at dinner." }
  - { name: yudofu, for: meal,
      about: "Soft tofu simmered at the table, a speciality of the streets around Zen temples." }
  - { name: shojin ryori, for: meal, diets: [vegetarian, vegan],
      about: "The monks' cooking, made from vegetables, sesame and tofu skin without even fish stock." }
  - { name: obanzai, for: meal,
      about: "Kyoto's home dishes of simmered vegetables and fish, chosen from bowls along the counter." }
  - { name: nishin soba, for: meal,
      about: Buckwheat noodles in hot broth under a sweet simmered herring. }
  - { name: saba-zushi, for: meal,
      about: "Cured mackerel pressed on rice, from the days when fish came salted over the mountains." }
  - { name: yatsuhashi, for: snack, diets: [vegetarian, vegan],
      about: "Cinnamon rice dough, either baked hard or folded soft around bean paste." }
  - { name: a matcha parfait, for: snack,
      about: "Green tea ice cream layered with jelly, red beans and rice dumplings." }
  - { name: Uji matcha, for: drink, diets: [vegetarian, vegan],
      about: "Powdered tea whisked to a froth. Eat the sweet first, then drink." }
  - { name: Fushimi sake, for: drink, diets: [vegetarian, vegan, gluten-free],
      about: Soft water makes the local sake mild and slightly sweet. }
sights:
  - { name: Fushimi Inari Shrine, aka: [Fushimi Inari-taisha, Fushimi Inari, Senbon Torii, 伏見稲荷大社],
      is: temple, area: Inari, at: [34.9671, 135.7727], fame: 5, minutes: 135, tags: [religion, views, nature], setting: outdoor, price: 0,
      hours: "24/7", best: morning, daylight: true, kids: great, effort: moderate,
      why: Thousands of red gates up a mountain,
      about: "Tunnels of torii, each given by a business or a family, climb through the forest past stone foxes.",
      tip: "The crowds thin as you climb. Turn back at the Yotsutsuji viewpoint, 45 minutes up, as the summit has no view." }
  - { name: Kiyomizu-dera, aka: [Kiyomizu Temple, Kiyomizudera, 清水寺],
      is: temple, area: Southern Higashiyama, at: [34.9949, 135.7850], fame: 5, minutes: 80, tags: [religion, views, architecture], setting: outdoor, price: 1,
      hours: "06:00-18:00; Jul,Aug 06:00-18:30", best: morning, effort: moderate,
      why: A great wooden stage above the treetops,
      about: "The main hall of 1633 juts from the hillside on 13-metre pillars, over the spring that gives it its name.",
      tip: "It is a ten-minute climb from the bus stop, and quiet only before 08:30." }
  - { name: Kinkaku-ji, aka: [Golden Pavilion, Kinkakuji, Rokuon-ji, Temple of the Golden Pavilion, 金閣寺],
      is: temple, area: Kinugasa, at: [35.0394, 135.7292], fame: 5, minutes: 55, tags: [architecture, religion, history], setting: outdoor, price: 1,
      hours: "09:00-17:00",
      why: "The Golden Pavilion, doubled in its pond",
      about: "A shogun's villa covered in gold leaf, rebuilt in 1955 after a novice burnt it down.",
      tip: "You follow a one-way path and cannot go inside. It is calmer after 16:00." }
  - { name: Arashiyama Bamboo Grove, aka: [Bamboo Forest, Sagano Bamboo Forest, Bamboo Grove, 竹林の小径],
      is: nature, area: Arashiyama, at: [35.0170, 135.6718], fame: 5, minutes: 35, tags: [nature], setting: outdoor, price: 0,
      hours: "24/7", best: morning, kids: great,
      why: A path through towering green stems,
      about: About 400 metres of lane run between walls of bamboo that knock and creak in the wind.,
      tip: "It is shoulder to shoulder by 10:00. The finest stretch is at the top, beyond Tenryu-ji's north gate." }
  - { name: Gion and Hanamikoji, aka: [Gion, Hanamikoji Street, Hanami-koji, Geisha district, 花見小路],
      is: quarter, area: Gion, at: [35.0022, 135.7749], fame: 5, minutes: 60, tags: [history, architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: The teahouse streets of the geisha,
      about: Latticed wooden houses where geiko and their apprentices still entertain behind closed doors.,
      tip: "Keep out of the signed private alleys, and never stop or photograph a geiko without asking." }
  - { name: Nishiki Market, aka: [Nishiki Ichiba, Kyoto's Kitchen, 錦市場],
      is: market, area: Downtown, at: [35.0050, 135.7649], fame: 4, minutes: 70, tags: [food, local-life, shopping], setting: indoor, price: 0,
      hours: "10:00-18:00; Jan 1-Jan 2 off", best: morning,
      why: "Five blocks of pickles, tofu and skewers",
      about: A narrow arcade of more than a hundred food shops that has fed the city for four centuries.,
      tip: Eat at the stall where you buy. Some of the older shops rest on Wednesdays. }
  - { name: Sannenzaka and Ninenzaka, aka: [Sannenzaka, Ninenzaka, Yasaka Pagoda, Hōkan-ji, 三年坂, 二年坂],
      is: quarter, area: Southern Higashiyama, at: [34.9980, 135.7808], fame: 4, minutes: 60, tags: [architecture, shopping, history], setting: outdoor, price: 0,
      hours: "24/7", daylight: true, effort: moderate,
      why: Stepped lanes below a five-storey pagoda,
      about: "Preserved wooden shops sell pottery, spices and sweets on the pilgrims' way to Kiyomizu-dera.",
      tip: "The shops open at about 10:00, so choose between browsing and empty streets." }
  - { name: Nijo Castle, aka: [Nijō Castle, Nijo-jo, Ninomaru Palace, 二条城],
      is: castle, area: Nijo, at: [35.0142, 135.7482], fame: 4, minutes: 105, tags: [history, art, architecture], setting: mixed, price: 1,
      hours: "08:45-17:00; Jan,Jul,Aug,Dec Tu off; Dec 26-Jan 3 off",
      why: Gilded rooms and floors that chirp,
      about: "The shoguns' Kyoto residence, where their rule was proclaimed in 1603 and given up in 1867.",
      tip: "Last entry is at 16:00. Make sure that your ticket includes the Ninomaru Palace." }
  - { name: Ginkaku-ji, aka: [Silver Pavilion, Ginkakuji, Jishō-ji, 銀閣寺],
      is: temple, area: Northern Higashiyama, at: [35.0270, 135.7982], fame: 4, minutes: 55, tags: [nature, architecture, religion], setting: outdoor, price: 1,
      hours: "08:30-17:00; Dec-Feb 09:00-16:30",
      why: Raked sand and moss at the Silver Pavilion,
      about: "A plain wooden retreat of the 1480s, never silvered, with a hillside path that looks over its roofs." }
  - { name: Philosopher's Path, aka: [Philosopher's Walk, Tetsugaku no Michi, 哲学の道],
      is: quarter, area: Northern Higashiyama, at: [35.0215, 135.7943], fame: 4, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: A canal walk under cherry trees,
      about: "Two kilometres of footpath run from the Silver Pavilion towards Nanzen-ji, past cafés and small shrines." }
  - { name: Tenryu-ji, aka: [Tenryū-ji, Tenryuji Temple, 天龍寺],
      is: temple, area: Arashiyama, at: [35.0158, 135.6738], fame: 4, minutes: 55, tags: [nature, religion, history], setting: mixed, price: 1,
      hours: "08:30-17:00",
      why: A pond garden that borrows the mountains,
      about: "The halls have burnt down eight times, but the 14th-century Zen garden keeps its first design.",
      tip: "Leave by the north gate, which opens into the bamboo grove." }
  - { name: Ryoan-ji, aka: [Ryōan-ji, Ryoanji Temple, 龍安寺],
      is: temple, area: Kinugasa, at: [35.0345, 135.7183], fame: 4, minutes: 50, tags: [religion, art, nature], setting: mixed, price: 1,
      hours: "08:00-17:00; Dec-Feb 08:30-16:30", kids: dull,
      why: The most famous rock garden of all,
      about: "Fifteen stones lie in raked gravel, placed so that you cannot see them all at once from the veranda." }
  - { name: Nanzen-ji, aka: [Nanzenji Temple, 南禅寺],
      is: temple, area: Okazaki, at: [35.0113, 135.7938], fame: 4, minutes: 70, tags: [religion, architecture, views], setting: mixed, price: 1,
      hours: "08:40-17:00; Dec-Feb 08:40-16:30; Dec 28-Dec 31 off",
      why: A giant gate and a brick aqueduct,
      about: A spacious Zen monastery with tiger paintings in the abbot's rooms and a canal of 1890 striding through its grounds.,
      tip: The grounds are free. The gate's balcony and each garden have their own small fee. }
  - { name: Sanjusangen-do, aka: [Sanjūsangen-dō, Sanjusangendo, Rengeō-in, 三十三間堂],
      is: temple, area: Southern Higashiyama, at: [34.9879, 135.7717], fame: 4, minutes: 50, tags: [religion, art, history], setting: indoor, price: 1,
      hours: "08:30-17:00; Nov 16-Mar 09:00-16:00",
      why: A thousand and one gilded statues,
      about: Life-size figures of Kannon stand in ranks down a 120-metre hall built in 1266. }
  - { name: Pontocho, aka: [Ponto-chō, Pontocho Alley, 先斗町],
      is: nightlife, area: Downtown, at: [35.0060, 135.7710], fame: 4, minutes: 60, tags: [nightlife, food, local-life], setting: outdoor, price: 0,
      hours: "17:00-24:00", best: evening,
      why: A lantern-lit alley beside the river,
      about: "Half a kilometre of bars and teahouses, barely two metres wide, with terraces over the water from May to September.",
      tip: Many bars add a seating charge. Doors without a menu are usually for regulars only. }
  - { name: Yasaka Shrine, aka: [Yasaka Jinja, Gion Shrine, Maruyama Park, 八坂神社],
      is: temple, area: Gion, at: [35.0037, 135.7786], fame: 4, minutes: 40, tags: [religion, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: "Gion's shrine, hung with paper lanterns",
      about: The home of July's Gion Festival backs on to Maruyama Park and its great weeping cherry. }
  - { name: Iwatayama Monkey Park, aka: [Arashiyama Monkey Park, Monkey Park Iwatayama, 嵐山モンキーパーク],
      is: nature, area: Arashiyama, at: [35.0114, 135.6766], fame: 3, minutes: 80, tags: [animals, views, nature], setting: outdoor, price: 1,
      hours: "09:00-16:30; Jan 1 off", kids: great, effort: moderate,
      why: Wild macaques and a view of all Kyoto,
      about: "About 120 monkeys roam a hilltop, and you feed them from inside a wire hut.",
      tip: "It is a steep 20-minute climb, with no way up for pushchairs. Do not stare at the monkeys." }
  - { name: Togetsukyo Bridge, aka: [Togetsu-kyō, Moon Crossing Bridge, 渡月橋],
      is: landmark, area: Arashiyama, at: [35.0129, 135.6777], fame: 3, minutes: 30, tags: [views, nature], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: "Wooded hills above a broad, shallow river",
      about: "Arashiyama's long, low bridge has rowing boats and a bankside path just upstream." }
  - { name: Tofuku-ji, aka: [Tōfuku-ji, Tofukuji Temple, 東福寺],
      is: temple, area: Inari, at: [34.9767, 135.7738], fame: 3, minutes: 70, tags: [nature, religion, architecture], setting: mixed, price: 1,
      hours: "09:00-16:30; Dec 8-Mar 09:00-16:00",
      why: A covered bridge over a maple ravine,
      about: "A huge Zen monastery with a chequerboard garden of moss and stone, made in 1939.",
      tip: Late November brings long queues. For the rest of the year it is nearly empty. }
  - { name: Kodai-ji, aka: [Kōdai-ji, Kodaiji Temple, 高台寺],
      is: temple, area: Southern Higashiyama, at: [35.0008, 135.7812], fame: 3, minutes: 55, tags: [nature, history, religion], setting: mixed, price: 1,
      hours: "09:00-17:30",
      why: Teahouses and a bamboo grove of its own,
      about: "Hideyoshi's widow founded it in 1606, and its memorial hall is decorated in gold lacquer." }
  - { name: Kennin-ji, aka: [Kenninji Temple, 建仁寺],
      is: temple, area: Gion, at: [35.0005, 135.7736], fame: 3, minutes: 55, tags: [art, religion], setting: mixed, price: 1,
      hours: "10:00-17:00; Dec 28-Dec 31 off",
      why: Twin dragons across a vast ceiling,
      about: Kyoto's oldest Zen temple has tatami rooms where you can sit between small courtyard gardens. }
  - { name: Eikan-do, aka: [Eikan-dō Zenrin-ji, Eikando, Zenrin-ji, 永観堂],
      is: temple, area: Okazaki, at: [35.0145, 135.7953], fame: 3, minutes: 60, tags: [nature, religion], setting: mixed, price: 1,
      hours: "09:00-17:00",
      why: Three thousand maples round a pond,
      about: Wooden galleries climb the hill to a Buddha who looks back over his shoulder. }
  - { name: Kyoto Imperial Palace, aka: [Kyoto Gosho, Kyoto Gyoen, 京都御所],
      is: palace, area: Imperial Park, at: [35.0254, 135.7621], fame: 3, minutes: 80, tags: [history, architecture, nature], setting: outdoor, price: 0,
      hours: "Tu-Su 09:00-17:00; Mar,Sep Tu-Su 09:00-16:30; Oct-Feb Tu-Su 09:00-16:00; Dec 28-Jan 4 off", kids: dull,
      why: Home of the emperors until 1869,
      about: "A marked route passes the bark-roofed halls and a pond garden, all seen from outside.",
      tip: "No booking is needed, and there are free tours in English, usually at 10:00 and 14:00." }
  - { name: Tea ceremony at Camellia, aka: [Tea ceremony, Camellia Flower Teahouse],
      is: activity, area: Southern Higashiyama, at: [34.9986, 135.7811], fame: 3, minutes: 55, tags: [food, history, local-life], setting: indoor, price: 2,
      hours: "10:00-18:00; Dec 31-Jan 3 off", book: required,
      why: "Learn the ritual, then whisk your own",
      about: "A host explains each movement in English, in an old house just off Ninenzaka.",
      tip: "Sessions start on the hour. Shared ones are for ages seven and up, and stools are provided." }
  - { name: Heian Shrine, aka: [Heian Jingū, Heian Jingu, 平安神宮],
      is: temple, area: Okazaki, at: [35.0160, 135.7824], fame: 3, minutes: 60, tags: [religion, nature, architecture], setting: outdoor, price: 1,
      hours: "08:30-17:30; Nov-Feb 08:30-16:30",
      why: A vermilion copy of the first palace,
      about: "Built in 1895, it hides a large garden with stepping stones, weeping cherries and a roofed bridge." }
  - { name: Daitoku-ji, aka: [Daitokuji Temple, Daisen-in, Ryōgen-in, 大徳寺],
      is: temple, area: Nishijin, at: [35.0437, 135.7460], fame: 3, minutes: 90, tags: [religion, nature, art], setting: mixed, price: 1,
      hours: "09:00-16:30", kids: dull,
      why: Zen gardens without the crowds,
      about: "A walled village of some twenty sub-temples, a handful of which open their dry gardens.",
      tip: "Daisen-in, Ryogen-in and Zuiho-in open all year, and each charges separately in cash." }
  - { name: Okochi Sanso, aka: [Ōkōchi Sansō, Okochi Sanso Villa, 大河内山荘],
      is: garden, area: Arashiyama, at: [35.0168, 135.6699], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 1,
      hours: "09:00-17:00", effort: moderate,
      why: A film star's hilltop garden,
      about: "A samurai actor spent thirty years on these mossy paths, with the gorge on one side and the city on the other." }
  - { name: Otagi Nenbutsu-ji, aka: [Otagi Nenbutsuji Temple, 愛宕念仏寺],
      is: temple, area: Arashiyama, at: [35.0313, 135.6611], fame: 3, minutes: 45, tags: [art, religion], setting: outdoor, price: 1,
      hours: "Th-Tu 09:00-16:00", kids: great,
      why: "1,200 mossy faces, no two alike",
      about: "Amateurs carved these laughing, drinking and tennis-playing disciples in the 1980s.",
      tip: "Buses are rare, so take a taxi up and walk back down." }
  - { name: Ninna-ji, aka: [Ninnaji Temple, 仁和寺],
      is: temple, area: Kinugasa, at: [35.0300, 135.7138], fame: 3, minutes: 65, tags: [architecture, religion, nature], setting: mixed, price: 1,
      hours: "09:00-17:00; Dec-Feb 09:00-16:30",
      why: Palace rooms with a pagoda view,
      about: "Princes were its abbots for a thousand years, and its dwarf cherries are the last in the city to flower." }
  - { name: Kyoto Railway Museum, aka: [京都鉄道博物館],
      is: museum, area: Kyoto Station, at: [34.9871, 135.7425], fame: 3, minutes: 150, tags: [science, history], setting: mixed, price: 1,
      hours: "Th-Tu 10:00-17:00; Dec 30-Jan 1 off", kids: great,
      why: From steam engines to bullet trains,
      about: "More than fifty trains, a roundhouse of 1914 and a short ride behind a working steam locomotive." }
  - { name: Chion-in, aka: [Chionin Temple, 知恩院],
      is: temple, area: Gion, at: [35.0056, 135.7825], fame: 3, minutes: 45, tags: [religion, architecture], setting: mixed, price: 0,
      hours: "09:00-16:30", effort: moderate,
      why: A colossal gate and chanting monks,
      about: The head temple of Pure Land Buddhism has a bell so heavy that it takes seventeen monks to ring it. }
  - { name: Saiho-ji, aka: [Saihō-ji, Moss Temple, Kokedera, 西芳寺],
      is: garden, area: Katsura, at: [34.9920, 135.6840], fame: 3, minutes: 90, tags: [nature, religion], setting: mixed, price: 2,
      hours: "09:30-15:00; Dec 30-Feb off", book: required, kids: no, best: morning,
      why: A garden under 120 kinds of moss,
      about: "Visitors first copy a short sutra in silence, then circle the pond at their own pace.",
      tip: "Reserve online up to two months ahead. Under-13s are not admitted, and the moss is greenest in June." }
  - { name: To-ji, aka: [Tō-ji, Toji Temple, 東寺],
      is: temple, area: Kyoto Station, at: [34.9806, 135.7477], fame: 3, minutes: 55, tags: [religion, architecture, art], setting: mixed, price: 1,
      hours: "08:00-17:00",
      why: Japan's tallest wooden pagoda,
      about: "Beside the 55-metre tower, a dim hall holds 21 fierce and serene statues arranged as a mandala.",
      tip: A big flea market fills the grounds on the 21st of each month. }
  - { name: Shimogamo Shrine, aka: [Shimogamo Jinja, Tadasu no Mori, 下鴨神社],
      is: temple, area: Shimogamo, at: [35.0390, 135.7730], fame: 3, minutes: 55, tags: [religion, nature, history], setting: outdoor, price: 0,
      hours: "06:30-17:00",
      why: "A shrine older than the city, in a wood",
      about: The approach runs beside streams through a remnant of the valley's original forest. }
  - { name: Gion Shirakawa by lantern light, aka: [Shirakawa Lane, Shinbashi-dori, Tatsumi Bridge, 祇園白川],
      is: quarter, area: Gion, at: [35.0057, 135.7743], fame: 3, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: Willows and teahouse lights on a stream,
      about: A flagstoned lane follows the water to a tiny shrine where geiko pray for skill. }
  - { name: Kitano Tenmangu, aka: [Kitano Tenmangū, Kitano Tenmangu Shrine, 北野天満宮],
      is: temple, area: Nishijin, at: [35.0312, 135.7351], fame: 2, minutes: 45, tags: [religion, local-life], setting: outdoor, price: 0,
      hours: "07:00-17:00",
      why: Where students pray before exams,
      about: The shrine of the god of learning has stone oxen to rub and a plum orchard that flowers in February.,
      tip: Antique and food stalls surround it on the 25th of each month. }
  - { name: Katsura Imperial Villa, aka: [Katsura Rikyū, 桂離宮],
      is: garden, area: Katsura, at: [34.9839, 135.7096], fame: 2, minutes: 80, tags: [architecture, nature, history], setting: outdoor, price: 1,
      hours: "Tu-Su 09:00-17:00; Dec 28-Jan 4 off", book: required, kids: no,
      why: The strolling garden that architects revere,
      about: A guided hour circles a 17th-century prince's pond and his four teahouses.,
      tip: Apply to the Imperial Household Agency online and bring your passport. Under-12s are not admitted. }
  - { name: Gekkeikan Okura Sake Museum, aka: [Gekkeikan, Fushimi Sake District, 月桂冠大倉記念館],
      is: museum, area: Fushimi, at: [34.9291, 135.7616], fame: 2, minutes: 75, tags: [food, history], setting: mixed, price: 1,
      hours: "09:30-16:30; Aug 13-Aug 16,Dec 28-Jan 4 off", kids: dull, book: advised,
      why: "Old brewing vats, and a tasting",
      about: A brewery building of 1909 stands among black-timbered storehouses on a willow-lined canal. }
  - { name: Fushimi canal boat, aka: [Jikkokubune, 十石舟],
      is: boat, area: Fushimi, at: [34.9282, 135.7620], fame: 1, minutes: 55, tags: [history, views], setting: outdoor, price: 1,
      hours: "Mar 20-Dec 5 Tu-Su 10:00-16:30; Aug 12-Aug 31 off", book: advised,
      why: Drift past the sake warehouses,
      about: A roofed wooden boat of the kind that carried rice to Osaka runs to an old lock and back. }
  - { name: teamLab Biovortex Kyoto, aka: [teamLab Kyoto, teamLab Biovortex],
      is: gallery, area: Kyoto Station, at: [34.9833, 135.7650], fame: 3, minutes: 150, tags: [art, science], setting: indoor, price: 3,
      hours: "09:00-21:00", kids: great, book: required,
      why: Walk into clouds of foam and light,
      about: "The digital art group's largest museum in Japan has floors for bouncing, climbing and drawing.",
      tip: "It closes on a few days each month, so check when you book." }
  - { name: Kyoto International Manga Museum, aka: [Manga Museum, 京都国際マンガミュージアム],
      is: museum, area: Downtown, at: [35.0119, 135.7594], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 1,
      hours: "Th-Tu 10:00-17:00; Dec 28-Jan 4 off", kids: great,
      why: An old school lined with comics,
      about: "Take any of 50,000 volumes from the shelves and read it on the lawn. Those in translation are by the entrance." }
  - { name: Kyoto National Museum, aka: [京都国立博物館],
      is: museum, area: Southern Higashiyama, at: [34.9900, 135.7731], fame: 3, minutes: 90, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 09:30-17:00; Dec 26-Jan 1 off", kids: dull,
      why: "The temples' treasures, well lit",
      about: "Buddhist sculpture, scrolls and robes are shown in rotation in a calm wing by Yoshio Taniguchi.",
      tip: "Between exhibitions only the garden opens, so check the calendar." }
  - { name: Shoren-in, aka: [Shōren-in, Shorenin Temple, 青蓮院],
      is: temple, area: Gion, at: [35.0073, 135.7833], fame: 2, minutes: 45, tags: [nature, religion, art], setting: mixed, price: 1,
      hours: "09:00-17:00",
      why: Sit on tatami and look at a garden,
      about: Giant camphor trees shade a princely temple that most of the crowd walks past. }
  - { name: Honen-in, aka: [Hōnen-in, 法然院],
      is: temple, area: Northern Higashiyama, at: [35.0240, 135.7974], fame: 2, minutes: 25, tags: [nature, religion], setting: outdoor, price: 0,
      hours: "06:00-16:00",
      why: A thatched gate in deep shade,
      about: "Two mounds of sand, raked into new patterns through the seasons, flank the path of this woodland temple." }
  - { name: Gio-ji, aka: [Giō-ji, Gioji Temple, 祇王寺],
      is: garden, area: Arashiyama, at: [35.0233, 135.6672], fame: 2, minutes: 30, tags: [nature, religion], setting: outdoor, price: 1,
      hours: "09:00-16:30; Jan 1 off",
      why: A pocket of perfect moss,
      about: A dancer cast off by a warlord became a nun at this thatched hermitage under the maples. }
  - { name: Saga-Toriimoto and Adashino Nenbutsu-ji, aka: [Adashino Nenbutsu-ji, Saga Toriimoto, 化野念仏寺],
      is: quarter, area: Arashiyama, at: [35.0268, 135.6650], fame: 2, minutes: 55, tags: [history, religion, architecture], setting: outdoor, price: 1,
      hours: "09:00-16:30; Dec-Feb 09:00-15:30",
      why: "Thatched houses and 8,000 stone Buddhas",
      about: "A preserved country street leads to a temple for the unclaimed dead, with a quiet bamboo path behind it." }
  - { name: Sagano Romantic Train, aka: [Sagano Scenic Railway, Torokko train, 嵯峨野トロッコ列車],
      is: ride, area: Arashiyama, at: [35.0186, 135.6806], fame: 2, minutes: 75, tags: [views, nature], setting: mixed, price: 2,
      hours: "Mar-Dec 29 Th-Tu 09:00-17:00", kids: great, book: advised,
      why: A slow train along the Hozu gorge,
      about: "Sightseeing carriages follow the old riverside line to Kameoka, taking 25 minutes each way.",
      tip: Trains leave hourly and sell out in November. Check the opening date if you come in early spring. }
  - { name: Kyoto Station Building, aka: [Kyoto Station Skyway, 京都駅ビル],
      is: landmark, area: Kyoto Station, at: [34.9858, 135.7588], fame: 2, minutes: 40, tags: [architecture, views, shopping], setting: mixed, price: 0,
      hours: "10:00-22:00",
      why: A steel canyon with a skywalk,
      about: Escalators rise through Hiroshi Hara's atrium of 1997 to a roof garden and a walkway 45 metres up. }
  - { name: Kyoto Tower, aka: [Nidec Kyoto Tower, 京都タワー],
      is: viewpoint, area: Kyoto Station, at: [34.9875, 135.7593], fame: 2, minutes: 45, tags: [views], setting: indoor, price: 1,
      hours: "10:00-21:00", best: sunset, kids: great,
      why: The whole grid and its ring of hills,
      about: "Free telescopes on the 100-metre deck pick out the temples, and Osaka on a clear day." }
  - { name: Shogunzuka Seiryuden, aka: [Shogunzuka Mound, 将軍塚青龍殿],
      is: viewpoint, area: Southern Higashiyama, at: [35.0030, 135.7872], fame: 2, minutes: 100, tags: [views, nature], setting: outdoor, price: 1,
      hours: "09:00-17:00", best: afternoon, effort: hard,
      why: A huge wooden deck above the city,
      about: A ridge-top terrace marks the place where the emperor is said to have chosen the site of his capital.,
      tip: The visit includes a 30-minute forest climb from Maruyama Park. A taxi can take you up instead. }
  - { name: Higashi Hongan-ji, aka: [Higashi Honganji Temple, 東本願寺],
      is: temple, area: Kyoto Station, at: [34.9910, 135.7585], fame: 2, minutes: 35, tags: [religion, architecture], setting: mixed, price: 0,
      hours: "05:50-17:30; Nov-Feb 06:20-16:30",
      why: One of the world's largest wooden halls,
      about: "Its beams were hauled with ropes of worshippers' hair, one of which is on show." }
  - { name: Nishi Hongan-ji, aka: [Nishi Honganji Temple, 西本願寺],
      is: temple, area: Kyoto Station, at: [34.9914, 135.7517], fame: 2, minutes: 35, tags: [religion, architecture], setting: mixed, price: 0,
      hours: "05:30-17:00",
      why: A carved gate and a 400-year-old ginkgo,
      about: "Two vast 17th-century halls serve a living congregation, and anyone may sit in them." }
  - { name: Teramachi and Shinkyogoku, aka: [Teramachi Street, Shinkyogoku, 寺町通],
      is: shop, area: Downtown, at: [35.0068, 135.7671], fame: 2, minutes: 60, tags: [shopping, local-life], setting: indoor, price: 0,
      hours: "11:00-20:00", best: afternoon,
      why: Twin arcades for a rainy hour,
      about: "Old sellers of prints, incense and paper trade between trainer shops and tiny temples." }
  - { name: Samurai Ninja Museum, aka: [Kyoto Samurai and Ninja Museum],
      is: activity, area: Downtown, at: [35.0070, 135.7640], fame: 2, minutes: 75, tags: [history, adventure], setting: indoor, price: 2,
      hours: "09:30-18:30", kids: great, book: advised,
      why: Throw ninja stars and try on armour,
      about: "A light-hearted guided hour in English, with more dressing up than scholarship." }
  - { name: Kyoto Aquarium, aka: [京都水族館],
      is: aquarium, area: Kyoto Station, at: [34.9875, 135.7477], fame: 2, minutes: 100, tags: [animals], setting: indoor, price: 2,
      hours: "10:00-18:00", kids: great,
      why: Giant salamanders from the local rivers,
      about: "Penguins, seals and jellyfish live beside the lawns and playground of Umekoji Park." }
  - { name: Uzumasa Kyoto Village, aka: [Toei Kyoto Studio Park, Eigamura, 太秦映画村],
      is: theme-park, area: Uzumasa, at: [35.0165, 135.7080], fame: 2, minutes: 180, tags: [history, adventure], setting: mixed, price: 2,
      hours: "We-Mo 10:00-17:00", kids: great, book: advised,
      why: Samurai film sets to wander through,
      about: "A working studio opens its old-Japan streets, with costume hire, sword shows and ninja games.",
      tip: "Closing days and late openings vary by season, so check the calendar." }
  - { name: Kyoto City Zoo, aka: [Kyoto Municipal Zoo, 京都市動物園],
      is: zoo, area: Okazaki, at: [35.0127, 135.7865], fame: 1, minutes: 100, tags: [animals], setting: outdoor, price: 1,
      hours: "Tu-Su 09:00-17:00; Dec-Feb Tu-Su 09:00-16:30; Dec 28-Jan 1 off", kids: great,
      why: Elephants as a break from temples,
      about: "A small, flat zoo with a gorilla family and a little Ferris wheel from the 1950s." }
  - { name: Kamo Delta stepping stones, aka: [Kamogawa Delta, 鴨川デルタ],
      is: park, area: Shimogamo, at: [35.0300, 135.7717], fame: 2, minutes: 35, tags: [nature, local-life, views], setting: outdoor, price: 0,
      hours: "24/7", kids: great, best: sunset,
      why: Hop across the river on stone turtles,
      about: "Students picnic and children paddle where two rivers meet, with the northern hills behind.",
      tip: Kites swoop on food held in the open. Keep off the stones after heavy rain. }
  - { name: Kyoto Botanical Gardens, aka: [Kyoto Botanical Garden, 京都府立植物園],
      is: garden, area: Shimogamo, at: [35.0485, 135.7630], fame: 2, minutes: 90, tags: [nature], setting: mixed, price: 1,
      hours: "09:00-17:00; Dec 28-Jan 4 off", kids: great,
      why: "Lawns, bonsai and room to run",
      about: "Opened in 1924, it has a big conservatory and so many kinds of cherry that some flower for six weeks." }
  - { name: Kamigamo Shrine, aka: [Kamigamo Jinja, 上賀茂神社],
      is: temple, area: Shimogamo, at: [35.0603, 135.7528], fame: 2, minutes: 50, tags: [religion, nature], setting: outdoor, price: 0,
      hours: "05:30-17:00",
      why: Twin cones of sand for the thunder god,
      about: Clear streams cross the wide lawns of a 7th-century shrine on the northern edge of town. }
  - { name: Kyocera Museum of Art, aka: [Kyoto City Kyocera Museum of Art, Kyoto Municipal Museum of Art, 京都市京セラ美術館],
      is: gallery, area: Okazaki, at: [35.0128, 135.7836], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-18:00; Dec 28-Jan 2 off", kids: dull,
      why: "Kyoto's own painters, season by season",
      about: "A hall of 1933 with a new glass entrance shows modern painting in the Japanese style, and touring exhibitions." }
  - { name: Kawai Kanjiro's House, aka: [Kawai Kanjiro Memorial Museum, 河井寬次郎記念館],
      is: museum, area: Southern Higashiyama, at: [34.9937, 135.7745], fame: 2, minutes: 45, tags: [art, architecture], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-17:00; Aug 11-Aug 20,Dec 24-Jan 7 off", kids: dull,
      why: A potter's home and climbing kiln,
      about: "A leader of the folk craft movement designed the house and its furniture, and you may sit in his chairs." }
  - { name: Fukuda Art Museum, aka: [福田美術館],
      is: gallery, area: Arashiyama, at: [35.0138, 135.6762], fame: 1, minutes: 60, tags: [art, views], setting: indoor, price: 1,
      hours: "10:00-17:00; Dec 29-Jan 1 off", kids: dull,
      why: Edo paintings beside the river,
      about: "A small museum strong on Jakuchu and the Kyoto school, whose café looks on to the bridge.",
      tip: It closes for several days between exhibitions. }
  - { name: Shisen-do, aka: [Shisen-dō, Shisendo, 詩仙堂],
      is: garden, area: Ichijoji, at: [35.0437, 135.7962], fame: 2, minutes: 40, tags: [nature, history], setting: mixed, price: 1,
      hours: "09:00-17:00; May 23 off", kids: dull,
      why: A scholar's retreat of clipped azaleas,
      about: "A samurai retired here in 1641 to read Chinese poetry, to the knock of a bamboo deer scarer." }
  - { name: Enko-ji, aka: [Enkō-ji, Enkoji Temple, 圓光寺],
      is: temple, area: Ichijoji, at: [35.0451, 135.7970], fame: 2, minutes: 45, tags: [nature, views, religion], setting: mixed, price: 1,
      hours: "09:00-17:00; Dec 28-Dec 31 off",
      why: Maples framed like a folding screen,
      about: "A hillside temple with a dragon of raked gravel, a bamboo grove and a view over the north of the city.",
      tip: From mid-November to early December entry is by reservation. }
  - { name: Shugakuin Imperial Villa, aka: [Shugaku-in Imperial Villa, Shugakuin Rikyū, 修学院離宮],
      is: garden, area: Ichijoji, at: [35.0537, 135.8000], fame: 2, minutes: 100, tags: [nature, views, history], setting: outdoor, price: 0,
      hours: "Tu-Su 09:00-16:30; Dec 28-Jan 4 off", book: required, kids: no, effort: moderate,
      why: An emperor's gardens among rice terraces,
      about: A three-kilometre guided walk climbs to a pond that seems to hang above the valley.,
      tip: "Apply online to the Imperial Household Agency. It is for adults only, and the few tours leave at fixed times." }
  - { name: Nishijin Textile Center, aka: [西陣織会館],
      is: museum, area: Nishijin, at: [35.0290, 135.7513], fame: 1, minutes: 45, tags: [art, shopping], setting: indoor, price: 0,
      hours: "Tu-Su 10:00-16:00; Dec 29-Jan 3 off",
      why: Watch silk brocade being woven,
      about: The weavers' guild shows hand looms and old kimono sashes above a large shop. }
  - { name: Kamo River after dark, aka: [Kamo River, Kamogawa, Sanjo Bridge, 鴨川],
      is: quarter, area: Downtown, at: [35.0085, 135.7716], fame: 2, minutes: 40, tags: [local-life, views], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: Buskers and couples along the bank,
      about: "Between Sanjo and Shijo bridges the city sits out by the water, under the lit backs of the restaurants." }
  - { name: Kodai-ji night illumination, aka: [Kodaiji light-up],
      is: garden, area: Southern Higashiyama, at: [35.0007, 135.7810], fame: 2, minutes: 60, tags: [nature, art], setting: outdoor, price: 1,
      hours: "Mar 15-May 5,Aug 1-Aug 18,Oct 25-Dec 10 17:00-22:00", best: evening, daylight: false,
      why: Floodlit trees in a black mirror pond,
      about: "For three seasons a year the temple reopens at night, with projections on its gravel and lamps in the bamboo." }
  - { name: Kiyamachi bars, aka: [Kiyamachi Street, Kiyamachi-dori, 木屋町通],
      is: nightlife, area: Downtown, at: [35.0065, 135.7703], fame: 2, minutes: 80, tags: [nightlife, local-life], setting: mixed, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: Small bars stacked along a canal,
      about: The city's main drinking street hides rock bars and standing sake counters up narrow staircases. }
  - { name: Sake Bar Yoramu, aka: [Yoramu],
      is: nightlife, area: Downtown, at: [35.0134, 135.7613], fame: 2, minutes: 75, tags: [nightlife, food], setting: indoor, price: 2,
      hours: "We-Sa 18:00-23:00; Dec 31-Jan 3 off", best: evening, kids: no,
      why: "Unusual sake, explained in English",
      about: The owner pours aged and unpasteurised bottles at a counter of nine seats. }
  - { name: Bar K6,
      is: nightlife, area: Downtown, at: [35.0134, 135.7706], fame: 1, minutes: 70, tags: [nightlife], setting: indoor, price: 2,
      hours: "18:00-02:00; Tu off; Dec 31-Jan 3 off", best: evening, kids: no,
      why: Hundreds of whiskies and hand-cut ice,
      about: Many of Kyoto's best bartenders trained in this upstairs room at the top of Kiyamachi. }
  - { name: Funaoka Onsen, aka: [船岡温泉],
      is: spa, area: Nishijin, at: [35.0369, 135.7445], fame: 2, minutes: 70, tags: [wellness, local-life, history], setting: indoor, price: 1,
      hours: "15:00-23:30; Su 08:00-23:30", best: evening,
      why: A neighbourhood bathhouse from 1923,
      about: "Carved panels and majolica tiles lead to cypress, herbal, electric and outdoor tubs.",
      tip: "Bring a towel and soap, and wash before you get in. Tattoos are allowed." }
  - { name: Jittoku, aka: [Coffee House Jittoku, 拾得],
      is: show, area: Nijo, at: [35.0188, 135.7490], fame: 1, minutes: 100, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "Tu-Su 19:00-21:00; Dec 31-Jan 3 off", best: evening, kids: dull,
      why: Live folk and blues in a sake storehouse,
      about: "One of Japan's oldest music clubs, open since 1973, has barrels for tables." }
  - { name: Gion Corner, aka: [ギオンコーナー],
      is: show, area: Gion, at: [35.0013, 135.7754], fame: 2, minutes: 60, tags: [art, music, history], setting: indoor, price: 3,
      hours: "18:00-19:00; Dec-Mar 15 Sa-Mo off; Jul 16,Aug 16,Dec 26-Jan 4 off", book: advised,
      why: A maiko's dance and six other arts,
      about: "A quick sampler for visitors of tea, koto, flower arranging, court dance and comic theatre.",
      tip: "There is usually a second show at 19:00." }
  - { name: GEAR, aka: [Gear Theatre, ギア],
      is: show, area: Downtown, at: [35.0086, 135.7665], fame: 2, minutes: 90, tags: [art, music], setting: indoor, price: 3,
      hours: "Mo,Fr 14:00-15:30,19:00-20:30; Sa,Su 12:00-13:30,17:00-18:30; Dec 31-Jan 3 off", kids: great, book: required,
      why: "Mime, magic and juggling without words",
      about: "Robots in a ruined toy factory meet a doll, in a long-running show for fewer than a hundred seats.",
      tip: Children under four are not admitted to most performances. }
eateries:
  - { name: Honke Daiichi Asahi, aka: [Daiichi Asahi, 本家第一旭], area: Kyoto Station, at: [34.9868, 135.7626],
      cuisine: [japanese, ramen], price: 1, serves: [breakfast, lunch, dinner],
      hours: "Fr-We 06:00-01:00",
      why: Soy ramen heaped with green onion }
  - { name: Katsukura Sanjo, aka: [Katsukura, かつくら], area: Downtown, at: [35.0086, 135.7675],
      cuisine: [japanese, tonkatsu], price: 2, serves: [lunch, dinner],
      hours: "11:00-21:00",
      why: "Pork cutlets, with sesame to grind" }
  - { name: Sushi no Musashi, aka: [Musashi Sushi, 寿しのむさし], area: Downtown, at: [35.0089, 135.7689],
      cuisine: [japanese, sushi], price: 1, serves: [lunch, dinner],
      hours: "11:00-21:30", kids: great,
      why: Pick plates from the passing belt }
  - { name: Mishima-tei, aka: [Mishimatei, 三嶋亭], area: Downtown, at: [35.0086, 135.7671],
      cuisine: [japanese, sukiyaki], price: 4, serves: [lunch, dinner],
      hours: "Th-Tu 11:30-15:00,17:00-21:00; Dec 31-Jan 3 off", book: required,
      why: Sukiyaki cooked at your table since 1873 }
  - { name: Ippudo Nishikikoji, aka: [Ippudo, 一風堂], area: Downtown, at: [35.0049, 135.7617],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "11:00-22:00",
      why: Reliable pork ramen near the market }
  - { name: Chao Chao Gyoza, aka: [Chao Chao Sanjo Kiyamachi, 餃々], area: Downtown, at: [35.0080, 135.7706],
      cuisine: [japanese, gyoza], price: 1, serves: [dinner], diets: [vegetarian],
      hours: "16:00-23:00; Dec 31-Jan 3 off",
      why: Rows of crisp dumplings and cold beer }
  - { name: Mumokuteki Cafe, aka: [mumokuteki], area: Downtown, at: [35.0065, 135.7664],
      cuisine: [japanese, vegan], price: 2, serves: [lunch], diets: [vegetarian, vegan],
      hours: "Th-Tu 11:30-17:00; Dec 31-Jan 3 off", kids: great,
      why: Plant-based set meals above a craft shop }
  - { name: Ain Soph. Journey Kyoto, aka: [Ain Soph Journey], area: Downtown, at: [35.0043, 135.7678],
      cuisine: [vegan, burgers], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free],
      hours: "11:30-16:00,18:00-20:00; Dec 31-Jan 3 off",
      why: Vegan burgers and tall pancakes }
  - { name: Tempura Yoshikawa, aka: [Yoshikawa Inn, 天ぷら吉川], area: Downtown, at: [35.0103, 135.7645],
      cuisine: [japanese, tempura], price: 4, serves: [lunch, dinner],
      hours: "Mo-Sa 11:00-14:00,17:00-21:00; Dec 31-Jan 3 off", book: required, kids: dull,
      why: A tempura counter in an old inn's tearoom }
  - { name: Kerala, aka: [Indian Restaurant Kerala], area: Downtown, at: [35.0098, 135.7688],
      cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "We-Mo 11:30-14:00,17:00-21:00; Dec 31-Jan 3 off",
      why: Long-running Indian with many meatless pots }
  - { name: Inoda Coffee Honten, aka: [Inoda Coffee, イノダコーヒ], area: Downtown, at: [35.0081, 135.7632],
      cuisine: [cafe], price: 2, serves: [breakfast, snack],
      hours: "07:00-18:00",
      why: Ham and eggs in a 1940s coffee salon }
  - { name: Smart Coffee, aka: [スマート珈琲店], area: Downtown, at: [35.0097, 135.7670],
      cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian],
      hours: "08:00-19:00; Dec 31-Jan 3 off", kids: great,
      why: Thick hotcakes and French toast since 1932 }
  - { name: Izuju, aka: [いづ重], area: Gion, at: [35.0039, 135.7770],
      cuisine: [japanese, sushi], price: 2, serves: [lunch],
      hours: "Fr-Tu 10:30-17:00",
      why: Kyoto-style mackerel sushi by the shrine }
  - { name: Matsuba, aka: [Sohonke Nishin Soba Matsuba, 松葉], area: Gion, at: [35.0036, 135.7724],
      cuisine: [japanese, soba], price: 2, serves: [lunch, dinner],
      hours: "Fr-Tu 11:00-20:30",
      why: The house that invented herring soba }
  - { name: Issen Yoshoku, aka: [壹錢洋食], area: Gion, at: [35.0044, 135.7731],
      cuisine: [japanese, okonomiyaki], price: 1, serves: [lunch, dinner, snack],
      hours: "11:00-22:00",
      why: "One dish only, a stuffed savoury pancake" }
  - { name: Gion Karyo, aka: [祇園 迦陵], area: Gion, at: [35.0017, 135.7748],
      cuisine: [japanese, kaiseki], price: 4, serves: [lunch, dinner],
      hours: "Th-Tu 11:30-14:30,18:00-21:30; Dec 31-Jan 3 off", book: required, kids: dull,
      why: "An easy first kaiseki, on Hanamikoji" }
  - { name: Kagizen Yoshifusa, aka: [鍵善良房], area: Gion, at: [35.0040, 135.7747],
      cuisine: [sweets, tea], price: 2, serves: [snack], diets: [vegetarian, vegan],
      hours: "Tu-Su 10:00-18:00",
      why: Iced arrowroot noodles in black syrup }
  - { name: Saryo Tsujiri, aka: [Gion Tsujiri, 茶寮都路里], area: Gion, at: [35.0036, 135.7744],
      cuisine: [sweets, tea], price: 2, serves: [snack],
      hours: "10:30-19:00", kids: great,
      why: Towering green tea parfaits }
  - { name: Okutan Kiyomizu, aka: [Okutan, 奥丹清水], area: Southern Higashiyama, at: [34.9979, 135.7807],
      cuisine: [japanese, tofu], price: 3, serves: [lunch],
      hours: "Fr-We 11:00-16:00",
      why: Simmered tofu beside a large garden }
  - { name: Hisago, aka: [ひさご], area: Southern Higashiyama, at: [34.9998, 135.7787],
      cuisine: [japanese, donburi], price: 1, serves: [lunch],
      hours: "Tu-Th,Sa,Su 11:30-16:00; Dec 31-Jan 3 off",
      why: Silky chicken and egg over rice }
  - { name: Junsei, aka: [Nanzenji Junsei, 南禅寺 順正], area: Okazaki, at: [35.0115, 135.7897],
      cuisine: [japanese, tofu], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "11:00-15:30,17:00-21:30", book: advised,
      why: Tofu hot pot in an old medical school,
      tip: Ask when you book if you want it without fish stock. }
  - { name: Yamamoto Menzo, aka: [山元麺蔵], area: Okazaki, at: [35.0143, 135.7849],
      cuisine: [japanese, udon], price: 1, serves: [lunch],
      hours: "Fr-Tu 11:00-16:00; Dec 31-Jan 3 off", book: required,
      why: Springy udon with burdock tempura }
  - { name: Hyotei, aka: [瓢亭], area: Okazaki, at: [35.0114, 135.7866],
      cuisine: [japanese, kaiseki], price: 4, serves: [lunch, dinner],
      hours: "Th-Tu 12:00-15:30,17:00-21:30; Dec 28-Jan 4 off", book: required, kids: no,
      why: Kaiseki in a 400-year-old teahouse }
  - { name: Omen Ginkaku-ji, aka: [Omen, おめん], area: Northern Higashiyama, at: [35.0262, 135.7949],
      cuisine: [japanese, udon], price: 2, serves: [lunch], diets: [vegetarian, vegan],
      hours: "Fr-We 11:00-16:00",
      why: Udon with a plate of vegetables to add }
  - { name: Shigetsu, aka: [Tenryu-ji Shigetsu, 篩月], area: Arashiyama, at: [35.0153, 135.6740],
      cuisine: [japanese, shojin], price: 3, serves: [lunch], diets: [vegetarian, vegan],
      hours: "Fr-We 11:00-14:00", book: advised, kids: dull,
      why: Monks' cooking on red lacquer trays,
      tip: "It is inside Tenryu-ji, so you also pay for the garden." }
  - { name: Arashiyama Yoshimura, aka: [嵐山よしむら], area: Arashiyama, at: [35.0137, 135.6772],
      cuisine: [japanese, soba], price: 2, serves: [lunch],
      hours: "11:00-17:00",
      why: Handmade soba overlooking the bridge }
  - { name: Unagi Hirokawa, aka: [廣川], area: Arashiyama, at: [35.0170, 135.6772],
      cuisine: [japanese, eel], price: 3, serves: [lunch, dinner],
      hours: "Tu-Su 11:00-15:00,17:00-21:00; Dec 31-Jan 3 off", book: required,
      why: "Eel steamed, then grilled over charcoal" }
  - { name: "% Arabica Arashiyama", aka: [Arabica Kyoto], area: Arashiyama, at: [35.0136, 135.6764],
      cuisine: [coffee], price: 1, serves: [snack], diets: [vegetarian],
      hours: "09:00-18:00",
      why: A latte to drink on the river wall }
  - { name: Nezameya, aka: [祢ざめ家], area: Inari, at: [34.9681, 135.7708],
      cuisine: [japanese, eel, udon], price: 2, serves: [lunch],
      hours: "10:00-16:30",
      why: Eel and inari sushi by the shrine gate }
  - { name: Vermillion Cafe, area: Inari, at: [34.9685, 135.7745],
      cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian],
      hours: "09:00-15:00",
      why: Coffee on a deck above a wooded pond }
  - { name: Gontaro Kinkaku-ji, aka: [Gontaro, 権太呂], area: Kinugasa, at: [35.0358, 135.7268],
      cuisine: [japanese, soba, udon], price: 2, serves: [lunch, dinner],
      hours: "Th-Tu 11:00-21:00",
      why: Noodles in fine broth between the temples }
  - { name: Seigen-in, aka: [Ryoan-ji Yudofu, 西源院], area: Kinugasa, at: [35.0333, 135.7177],
      cuisine: [japanese, tofu], price: 2, serves: [lunch], diets: [vegetarian],
      hours: "11:00-15:00",
      why: Tofu with seven herbs by Ryoan-ji's pond }
  - { name: Izusen Daiji-in, aka: [Izusen, 泉仙], area: Nishijin, at: [35.0420, 135.7447],
      cuisine: [japanese, shojin], price: 3, serves: [lunch], diets: [vegetarian, vegan],
      hours: "11:00-16:00; Dec 31-Jan 3 off", book: advised, kids: dull,
      why: Temple dishes in bowls that nest together }
  - { name: Sarasa Nishijin, aka: [さらさ西陣], area: Nishijin, at: [35.0370, 135.7467],
      cuisine: [cafe], price: 1, serves: [lunch, dinner, snack],
      hours: "Th-Tu 11:30-21:00; Dec 31-Jan 3 off",
      why: Hearty plates in a tiled former bathhouse }
  - { name: Ichimonjiya Wasuke, aka: [Ichiwa, 一文字屋和輔], area: Nishijin, at: [35.0455, 135.7432],
      cuisine: [sweets], price: 1, serves: [snack], diets: [vegetarian],
      hours: "Th-Tu 10:00-17:00; Dec 16-Dec 31 off", kids: great,
      why: Grilled rice cakes since the year 1000 }
  - { name: Ippodo Tea, aka: [Ippodo, Kaboku Tearoom, 一保堂茶舗], area: Imperial Park, at: [35.0145, 135.7674],
      cuisine: [tea], price: 2, serves: [snack], diets: [vegetarian],
      hours: "10:00-17:00; Jan 1-Jan 3 off", kids: dull,
      why: Learn to brew at a tea merchant of 1717 }
  - { name: Demachi Futaba, aka: [出町ふたば], area: Shimogamo, at: [35.0301, 135.7695],
      cuisine: [sweets], price: 1, serves: [snack], diets: [vegetarian, vegan],
      hours: "We-Mo 08:30-17:30; Jan 1-Jan 4 off",
      why: Bean-studded mochi that locals queue for }
  - { name: Menbaka Fire Ramen, aka: [Menbakaichidai, めん馬鹿一代], area: Nijo, at: [35.0178, 135.7480],
      cuisine: [japanese, ramen], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "11:00-21:00; Dec 31-Jan 3 off",
      why: Ramen set alight in front of you }
  - { name: Kyoto Ramen Koji, aka: [Kyoto Ramen Street, 京都拉麺小路], area: Kyoto Station, at: [34.9857, 135.7573],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "11:00-22:00", kids: great,
      why: Regional ramen on the station's tenth floor }
  - { name: Toyotei Porta, aka: [Grill Capital Toyotei, 東洋亭], area: Kyoto Station, at: [34.9866, 135.7590],
      cuisine: [japanese, yoshoku], price: 2, serves: [lunch, dinner],
      hours: "11:00-22:00", kids: great,
      why: Hamburg steak in a puff of foil }
  - { name: Ayam-Ya Karasuma, aka: [Ayam-Ya Halal Ramen], area: Downtown, at: [35.0005, 135.7655],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner], diets: [halal],
      hours: "Mo-Sa 11:30-14:30,18:00-21:00; Dec 31-Jan 3 off",
      why: "Rich chicken ramen, all of it halal" }
  - { name: Torisei Honten, aka: [Torisei, 鳥せい本店], area: Fushimi, at: [34.9312, 135.7621],
      cuisine: [japanese, yakitori], price: 2, serves: [lunch, dinner, drinks],
      hours: "Tu-Su 11:00-22:00; Dec 31,Jan 1 off",
      why: "Skewers, and sake straight from the tank" }
  - { name: Tenkaippin Sohonten, aka: [Tenkaippin, 天下一品総本店], area: Ichijoji, at: [35.0385, 135.7918],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "11:00-23:00",
      why: The home of ramen as thick as gravy }
  - { name: Spring Valley Brewery Kyoto, aka: [SVB Kyoto], area: Downtown, at: [35.0056, 135.7647],
      cuisine: [beer, pub], price: 2, serves: [lunch, dinner, drinks],
      hours: "11:30-22:00; Dec 31-Jan 3 off",
      why: Tasting flights in an old town house }
dayTrips:
  - name: Nara
    aka: [奈良]
    at: [34.6843, 135.8330]
    by: train
    minutes: 65
    how: Take the Kintetsu line from Kyoto Station. Its Nara terminus is much nearer the park than JR's.
    about: Japan's capital before Kyoto, where tame deer wander among 8th-century temples.
    sights:
      - { name: Todai-ji, aka: [Tōdai-ji, Todaiji Temple, Great Buddha of Nara, 東大寺],
          is: temple, at: [34.6890, 135.8398], fame: 5, minutes: 70, tags: [religion, history, architecture], setting: mixed, price: 1,
          hours: "07:30-17:30; Nov-Mar 08:00-17:00", kids: great,
          why: A 15-metre Buddha in a colossal hall,
          about: "The bronze was dedicated in 752, and children still squeeze through a hole in a pillar the size of its nostril." }
      - { name: Nara Park, aka: [Nara Deer Park, 奈良公園],
          is: park, at: [34.6850, 135.8430], fame: 4, minutes: 55, tags: [animals, nature], setting: outdoor, price: 0,
          hours: "24/7", kids: great,
          why: Deer that bow for a cracker,
          about: "More than a thousand sika deer, held sacred, roam the lawns between the temples.",
          tip: "They nip and butt once they see food, so hold the crackers for small children." }
      - { name: Kasuga Taisha, aka: [Kasuga-taisha, Kasuga Grand Shrine, 春日大社],
          is: temple, at: [34.6814, 135.8484], fame: 3, minutes: 60, tags: [religion, nature], setting: outdoor, price: 1,
          hours: "06:30-17:30; Nov-Feb 07:00-17:00",
          why: Three thousand lanterns in a forest,
          about: "Mossy stone lanterns line the approach, and bronze ones hang along the red galleries." }
      - { name: Nigatsu-do, aka: [Nigatsu-dō, 二月堂],
          is: viewpoint, at: [34.6893, 135.8443], fame: 3, minutes: 30, tags: [views, religion], setting: outdoor, price: 0,
          hours: "24/7", best: afternoon, effort: moderate, daylight: true,
          why: A temple balcony over the Nara plain,
          about: This hillside hall has held the same fire ceremony every March since the 8th century. }
      - { name: Isuien Garden, aka: [Isui-en, 依水園],
          is: garden, at: [34.6858, 135.8373], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 1,
          hours: "We-Mo 09:30-16:30; Sep 24-Sep 30,Dec 25-Jan 15 off",
          why: "Two pond gardens, free of deer",
          about: The design takes in the roof of Todai-ji's gate and the hills behind as its backdrop. }
      - { name: Kofuku-ji, aka: [Kōfuku-ji, 興福寺],
          is: temple, at: [34.6833, 135.8322], fame: 2, minutes: 45, tags: [art, religion], setting: mixed, price: 1,
          hours: "09:00-17:00", kids: dull,
          why: The three-faced Ashura and other masterworks,
          about: Its treasure hall holds some of Japan's finest sculpture. The pagoda is under cover for long repairs. }
    eateries:
      - { name: Kamameshi Shizuka, aka: [志津香], at: [34.6845, 135.8355],
          cuisine: [japanese], price: 2, serves: [lunch],
          hours: "We-Mo 11:00-15:00",
          why: Rice cooked to order in an iron pot }
      - { name: Hiraso, aka: [平宗], at: [34.6803, 135.8305],
          cuisine: [japanese, sushi], price: 2, serves: [lunch, dinner],
          hours: "Tu-Su 11:30-20:00",
          why: Sushi wrapped in persimmon leaves }
      - { name: Nakatanidou, aka: [中谷堂], at: [34.6819, 135.8289],
          cuisine: [sweets], price: 1, serves: [snack], diets: [vegetarian, vegan],
          hours: "10:00-19:00", kids: great,
          why: Mochi pounded at alarming speed }
  - name: Uji
    aka: [宇治]
    at: [34.8910, 135.8060]
    by: train
    minutes: 45
    around: taxi
    how: Take the JR Nara line from Kyoto Station, or the Keihan line from Gion-Shijo with a change at Chushojima.
    about: A river town that has grown Japan's most prized green tea for 800 years.
    sights:
      - { name: Byodo-in, aka: [Byōdō-in, Byodoin Temple, Phoenix Hall, 平等院],
          is: temple, at: [34.8893, 135.8077], fame: 4, minutes: 90, tags: [architecture, art, religion], setting: mixed, price: 1,
          hours: "08:45-17:30",
          why: The hall on the ten-yen coin,
          about: "Built in 1053 as a picture of paradise, with a museum of carved musicians riding on clouds.",
          tip: "The interior needs a separate timed ticket, so get one as you arrive." }
      - { name: Ujigami Shrine, aka: [宇治上神社],
          is: temple, at: [34.8921, 135.8114], fame: 2, minutes: 35, tags: [religion, history], setting: outdoor, price: 0,
          hours: "09:00-16:00",
          why: The oldest shrine building in Japan,
          about: "A modest hall of about 1060 stands in the trees, across the river's footbridges." }
      - { name: Taihoan teahouse, aka: [Taiho-an, 対鳳庵],
          is: activity, at: [34.8888, 135.8096], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 2,
          hours: "10:00-16:00; Dec 21-Jan 9 off", book: advised, kids: dull,
          why: Tea made by the town's own teachers,
          about: The municipal teahouse serves a bowl and a seasonal sweet with full ceremony. }
      - { name: Byodo-in Omotesando, aka: [平等院表参道],
          is: quarter, at: [34.8915, 135.8063], fame: 2, minutes: 40, tags: [food, shopping], setting: outdoor, price: 0,
          hours: "10:00-17:00",
          why: A street that smells of roasting tea,
          about: "Old merchants sell matcha by the tin, and in everything from noodles to dumplings." }
      - { name: Kosho-ji, aka: [興聖寺],
          is: temple, at: [34.8900, 135.8137], fame: 1, minutes: 40, tags: [religion, nature], setting: mixed, price: 1,
          hours: "10:00-16:00",
          why: A Zen temple up a tunnel of maples,
          about: A white arched gate opens on to the cloister of a working monastery. }
    eateries:
      - { name: Nakamura Tokichi Honten, aka: [中村藤吉本店], at: [34.8894, 135.8017],
          cuisine: [japanese, tea, soba], price: 2, serves: [lunch, snack],
          hours: "10:00-17:30",
          why: Tea soba and matcha jelly at an 1854 firm }
  - name: Osaka
    aka: [Ōsaka, 大阪]
    at: [34.6850, 135.5050]
    by: train
    minutes: 60
    around: metro
    how: Take the Hankyu line from Kawaramachi to Umeda, or a JR Special Rapid from Kyoto Station.
    about: Kyoto's loud, hungry neighbour, with a great castle and a canal lined with neon.
    sights:
      - { name: Dotonbori, aka: [Dōtonbori, Glico sign, 道頓堀],
          is: quarter, at: [34.6687, 135.5013], fame: 4, minutes: 90, tags: [food, nightlife, local-life], setting: outdoor, price: 0,
          hours: "11:00-24:00", best: sunset, kids: great,
          why: Giant signs and octopus dumplings,
          about: A canal-side strip of food stalls under a mechanical crab and the Glico runner.,
          tip: Step one block south to the mossy statue in Hozenji Yokocho. }
      - { name: Osaka Castle, aka: [Osaka-jo, 大阪城],
          is: castle, at: [34.6873, 135.5259], fame: 4, minutes: 120, tags: [history, views], setting: mixed, price: 1,
          hours: "09:00-18:00; Dec 28-Jan 1 off", best: morning, book: advised, effort: moderate,
          why: Huge moats round a green and gold keep,
          about: "The walls date from the 1620s, and the tower is a concrete museum of 1931 with a view from the top." }
      - { name: Kuromon Market, aka: [Kuromon Ichiba, 黒門市場],
          is: market, at: [34.6654, 135.5070], fame: 2, minutes: 45, tags: [food], setting: indoor, price: 0,
          hours: "09:00-17:00; Jan 1-Jan 3 off",
          why: Seafood grilled while you wait,
          about: "A covered street of fishmongers that now caters mostly to visitors, at prices to match." }
      - { name: Shinsekai, aka: [Tsūtenkaku, 新世界],
          is: quarter, at: [34.6522, 135.5062], fame: 3, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0,
          hours: "10:00-22:00",
          why: A gaudy pleasure quarter from 1912,
          about: Skewer shops and shooting galleries crowd round the Tsutenkaku tower. }
    eateries:
      - { name: Okonomiyaki Mizuno, aka: [美津の], at: [34.6684, 135.5032],
          cuisine: [japanese, okonomiyaki], price: 2, serves: [lunch, dinner],
          hours: "Fr-We 11:00-22:00; Dec 31-Jan 3 off",
          why: Yam pancakes from the griddle since 1945 }
      - { name: Kushikatsu Daruma, aka: [串かつだるま], at: [34.6519, 135.5060],
          cuisine: [japanese, kushikatsu], price: 1, serves: [lunch, dinner],
          hours: "11:00-22:00; Jan 1 off",
          why: Deep-fried skewers where they began }
  - name: Kurama and Kibune
    aka: [Kurama, Kibune, 鞍馬, 貴船]
    at: [35.1170, 135.7680]
    by: train
    minutes: 55
    how: Take the Eizan railway from Demachiyanagi to Kurama, walk over the ridge, and return from Kibuneguchi.
    about: Two villages in the cool northern hills, joined by a temple path through giant cedars.
    sights:
      - { name: Kurama-dera and the ridge path, aka: [Kurama-dera, Mount Kurama, 鞍馬寺],
          is: hike, at: [35.1181, 135.7708], fame: 3, minutes: 150, tags: [nature, religion, views], setting: outdoor, price: 1,
          hours: "09:00-16:15", best: morning, effort: hard,
          why: Over a sacred mountain on cedar roots,
          about: "Lantern-lined steps climb to the temple terrace, and a rough trail drops from there to Kibune.",
          tip: A short funicular saves the first part of the climb. The way down is slippery after rain. }
      - { name: Kifune Shrine, aka: [Kibune Shrine, 貴船神社],
          is: temple, at: [35.1217, 135.7629], fame: 3, minutes: 60, tags: [religion, nature], setting: outdoor, price: 0,
          hours: "06:00-20:00; Dec-Apr 06:00-18:00", best: afternoon, effort: moderate,
          why: Red lanterns up to the water god's shrine,
          about: Fortunes here are blank until you float them on the spring. }
      - { name: Kurama Onsen, aka: [くらま温泉],
          is: spa, at: [35.1190, 135.7765], fame: 2, minutes: 75, tags: [wellness, nature], setting: mixed, price: 2,
          hours: "10:00-21:00", best: afternoon,
          why: An open-air bath facing the forest,
          about: "A sulphur spring at the top of Kurama village, with separate pools for men and women." }
    eateries:
      - { name: Yoshuji, aka: [雍州路], at: [35.1137, 135.7732],
          cuisine: [japanese, shojin], price: 2, serves: [lunch], diets: [vegetarian],
          hours: "We-Mo 10:00-16:00",
          why: Mountain vegetables round a sunken hearth }
      - { name: Hirobun, aka: [ひろ文], at: [35.1247, 135.7633],
          cuisine: [japanese], price: 3, serves: [lunch],
          hours: "May-Sep 11:00-15:00", kids: great,
          why: Lunch on a platform over the stream }
  - name: Himeji
    aka: [姫路]
    at: [34.8330, 134.6920]
    by: train
    minutes: 85
    how: A bullet train from Kyoto Station takes 45 to 55 minutes, and the castle is straight up the avenue.
    about: A plain city with the finest original castle in Japan.
    sights:
      - { name: Himeji Castle, aka: [Himeji-jo, White Heron Castle, 姫路城],
          is: castle, at: [34.8394, 134.6939], fame: 4, minutes: 150, tags: [history, architecture, views], setting: mixed, price: 2,
          hours: "09:00-17:00; Dec 29,Dec 30 off", best: morning, kids: great, effort: moderate,
          why: The white fortress that never burnt,
          about: A maze of gates leads to a wooden keep finished in 1609.,
          tip: You climb six floors of ladder-like stairs in your socks. }
      - { name: Koko-en, aka: [Kōko-en, 好古園],
          is: garden, at: [34.8380, 134.6897], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 1,
          hours: "09:00-17:00; Dec 29,Dec 30 off",
          why: Nine walled gardens beside the moat,
          about: They were laid out in 1992 on the plots of samurai houses. }
      - { name: Engyo-ji, aka: [Engyō-ji, Mount Shosha, 圓教寺],
          is: temple, at: [34.8911, 134.6581], fame: 2, minutes: 135, tags: [religion, nature, architecture], setting: outdoor, price: 2,
          hours: "08:30-17:00", effort: moderate,
          why: Weathered halls on a forested summit,
          about: A ropeway and a woodland walk lead to the monastery where The Last Samurai was filmed. }
    eateries:
      - { name: Kassui-ken, aka: [活水軒], at: [34.8379, 134.6903],
          cuisine: [japanese], price: 2, serves: [lunch],
          hours: "10:00-15:00; Dec 29,Dec 30 off",
          why: Conger eel beside Koko-en's waterfall }
