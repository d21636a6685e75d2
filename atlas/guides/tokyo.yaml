name: Tokyo
aka: [東京, Tōkyō, Tokio]
depth: full
country: JP
region: asia
timeZone: Asia/Tokyo
at: [35.6730, 139.7640]
categories: [city]
tagline: Neon, shrines and tiny counters
expect: >-
  Tokyo is a dozen cities strung along a railway loop, with quiet lanes and shrines a street behind the loudest
  crossings. It is safe and punctual, and even a cheap lunch is made with care. Distances are long, the big stations
  are mazes, and the popular tickets go weeks ahead. July to mid-September is fiercely humid, and most museums and
  small restaurants shut for several days at New Year.
highlights: [Incense and lanterns at Senso-ji, Dusk from the roof above Shibuya Crossing, Sushi for breakfast in Tsukiji, Skewers in a smoky Shinjuku alley, Wading through light at teamLab]
bestMonths: [3, 4, 5, 10, 11]
nights: [4, 7]
climate:
  highC: [10, 11, 14, 19, 23, 26, 30, 31, 27, 22, 17, 12]
  lowC: [2, 2, 5, 10, 15, 19, 23, 24, 21, 15, 9, 4]
  rainDays: [5, 5, 9, 10, 10, 12, 10, 8, 11, 10, 7, 5]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 13
  advice: >-
    Get a Suica or Pasmo card, or add one to an iPhone, and tap in on every metro, JR train and bus. Note your exit
    number before you leave the platform. Trains are packed from 07:30 to 09:30 on weekdays and stop at about
    midnight, after which there are only taxis.
  links:
    - [Odaiba, Ginza, train, 30]
    - [Odaiba, Tsukiji, train, 35]
    - [Odaiba, Marunouchi, train, 35]
    - [Odaiba, Toyosu, train, 30]
    - [Odaiba, Asakusa, train, 45]
    - [Odaiba, Sumida, train, 50]
    - [Odaiba, Ueno, train, 45]
    - [Odaiba, Yanaka, train, 50]
    - [Odaiba, Akihabara, train, 40]
    - [Odaiba, Shibuya, train, 35]
    - [Odaiba, Harajuku, train, 45]
    - [Odaiba, Shinjuku, train, 40]
    - [Odaiba, Roppongi, train, 40]
    - [Odaiba, Meguro, train, 40]
    - [Odaiba, Koishikawa, train, 50]
    - [Odaiba, Setagaya, train, 55]
    - [Odaiba, Kichijoji, train, 65]
    - [Toyosu, Marunouchi, train, 30]
    - [Toyosu, Asakusa, train, 40]
    - [Toyosu, Sumida, train, 40]
    - [Toyosu, Ueno, train, 40]
    - [Toyosu, Yanaka, train, 45]
    - [Toyosu, Akihabara, train, 35]
    - [Toyosu, Shibuya, train, 45]
    - [Toyosu, Harajuku, train, 45]
    - [Toyosu, Shinjuku, train, 45]
    - [Toyosu, Roppongi, train, 40]
    - [Toyosu, Meguro, train, 45]
    - [Toyosu, Koishikawa, train, 40]
    - [Toyosu, Setagaya, train, 60]
    - [Toyosu, Kichijoji, train, 70]
    - [Toyosu, Tsukiji, bus, 20]
    - [Toyosu, Ginza, bus, 25]
    - [Kichijoji, Shinjuku, train, 35]
    - [Kichijoji, Shibuya, train, 35]
    - [Kichijoji, Harajuku, train, 40]
    - [Kichijoji, Setagaya, train, 35]
    - [Kichijoji, Meguro, train, 45]
    - [Kichijoji, Roppongi, train, 50]
    - [Kichijoji, Koishikawa, train, 45]
    - [Kichijoji, Marunouchi, train, 45]
    - [Kichijoji, Ginza, train, 55]
    - [Kichijoji, Tsukiji, train, 60]
    - [Kichijoji, Akihabara, train, 50]
    - [Kichijoji, Ueno, train, 55]
    - [Kichijoji, Yanaka, train, 60]
    - [Kichijoji, Asakusa, train, 60]
    - [Kichijoji, Sumida, train, 60]
    - [Setagaya, Shibuya, train, 22]
    - [Setagaya, Shinjuku, train, 25]
    - [Setagaya, Harajuku, train, 25]
    - [Setagaya, Meguro, train, 30]
    - [Setagaya, Roppongi, train, 35]
    - [Setagaya, Koishikawa, train, 40]
    - [Setagaya, Marunouchi, train, 40]
    - [Setagaya, Ginza, train, 40]
    - [Setagaya, Tsukiji, train, 45]
    - [Setagaya, Akihabara, train, 45]
    - [Setagaya, Ueno, train, 50]
    - [Setagaya, Yanaka, train, 50]
    - [Setagaya, Asakusa, train, 55]
    - [Setagaya, Sumida, train, 55]
    - [Shinjuku, Shibuya, train, 22]
    - [Shinjuku, Akihabara, train, 30]
    - [Shinjuku, Marunouchi, train, 30]
    - [Shinjuku, Ueno, train, 38]
    - [Shinjuku, Yanaka, train, 35]
areas:
  - { name: Ginza, aka: [銀座, Yurakucho, Shimbashi], at: [35.6717, 139.7650], stay: true,
      about: "Department stores, kabuki and sushi counters, with grill bars under the railway arches." }
  - { name: Shinjuku, aka: [新宿, Kabukicho], at: [35.6910, 139.7020], stay: true,
      about: "Towers to the west of a vast station, and neon and drinking alleys to the east." }
  - { name: Shibuya, aka: [渋谷], at: [35.6595, 139.7005], stay: true,
      about: "Screens, record shops and young crowds around the famous crossing." }
  - { name: Asakusa, aka: [浅草], at: [35.7128, 139.7960], stay: true,
      about: "The old temple and entertainment district, low-rise and early to bed." }
  - { name: Harajuku, aka: [原宿, Omotesando, Aoyama], at: [35.6690, 139.7060],
      about: Teenage fashion and architects' flagship shops beside a shrine forest. }
  - { name: Ueno, aka: [上野], at: [35.7140, 139.7740], stay: true,
      about: A park full of national museums above a rowdy street market. }
  - { name: Marunouchi, aka: [丸の内, Nihonbashi, Otemachi], at: [35.6815, 139.7640], stay: true,
      about: "The business quarter between the palace moat, Tokyo Station and the old shops of Nihonbashi." }
  - { name: Tsukiji, aka: [築地, Shiodome], at: [35.6650, 139.7700],
      about: "Food stalls left behind by the fish market, and a shogun's garden on the bay." }
  - { name: Roppongi, aka: [六本木, Azabu, Akasaka], at: [35.6620, 139.7350],
      about: "Art museums in office towers, embassies and late bars, with Tokyo Tower at the end of the street." }
  - { name: Akihabara, aka: [秋葉原, Akiba, Kanda], at: [35.6990, 139.7710],
      about: "Anime, games and electronics, next to the soba houses and bookshops of Kanda." }
  - { name: Yanaka, aka: [谷中, Yanesen, Nezu, Nippori], at: [35.7255, 139.7660],
      about: Temples and wooden houses that came through both the 1923 earthquake and the war. }
  - { name: Sumida, aka: [墨田, Ryogoku, Oshiage], at: [35.7010, 139.8020],
      about: "The east bank of the river, from the Skytree down to the sumo stables of Ryogoku." }
  - { name: Toyosu, aka: [豊洲], at: [35.6490, 139.7890],
      about: Reclaimed land that holds the wholesale fish market and teamLab Planets. }
  - { name: Odaiba, aka: [お台場, Daiba], at: [35.6280, 139.7760],
      about: "An artificial island of malls and indoor amusements, facing the skyline." }
  - { name: Meguro, aka: [目黒, Nakameguro, Daikanyama, Ebisu], at: [35.6450, 139.7040],
      about: Cafés and small boutiques between Ebisu and a canal lined with cherry trees. }
  - { name: Koishikawa, aka: [小石川, Kagurazaka, Iidabashi, Korakuen], at: [35.7040, 139.7470],
      about: "A feudal garden next to the baseball dome, and the former geisha lanes of Kagurazaka." }
  - { name: Setagaya, aka: [世田谷, Shimokitazawa], at: [35.6570, 139.6600],
      about: "Residential west Tokyo, known for second-hand clothes and a temple full of cat figurines." }
  - { name: Kichijoji, aka: [吉祥寺, Mitaka], at: [35.7010, 139.5770],
      about: A well-loved suburb with a boating pond and the Ghibli Museum. }
hubs:
  - { name: Haneda Airport, aka: [Tokyo Haneda, Tokyo International Airport, 羽田空港],
      is: airport, code: HND, at: [35.5494, 139.7798], by: train, minutes: 45,
      how: "Take the Keikyu line, which runs on to Higashi-Ginza and Asakusa, or the monorail to Hamamatsucho." }
  - { name: Narita Airport, aka: [Narita International Airport, Tokyo Narita, 成田空港],
      is: airport, code: NRT, at: [35.7720, 140.3929], by: train, minutes: 80,
      how: "Take the Narita Express to Tokyo Station or Shinjuku, or the Skyliner to Ueno. Both need a reserved seat." }
  - { name: Tokyo Station, aka: [東京駅, Tokyo Eki, JR Tokyo],
      is: station, at: [35.6812, 139.7671], by: metro, minutes: 15,
      how: Ginza is one stop on the Marunouchi line. Allow 15 minutes inside to find a Shinkansen platform. }
  - { name: Shinagawa Station, aka: [品川駅, Shinagawa],
      is: station, at: [35.6285, 139.7388], by: train, minutes: 20,
      how: Take the Yamanote line. Every bullet train to Kyoto and Osaka stops here. }
  - { name: Shinjuku Station, aka: [新宿駅],
      is: station, at: [35.6896, 139.7006], by: metro, minutes: 28,
      how: "Take the Marunouchi line. Trains for Hakone, Kawaguchiko and Matsumoto leave from here." }
  - { name: Ueno Station, aka: [上野駅, Keisei Ueno],
      is: station, at: [35.7138, 139.7773], by: metro, minutes: 22,
      how: "Take the Ginza or Hibiya line. Most northbound bullet trains stop here, four floors down." }
  - { name: Shinjuku Expressway Bus Terminal, aka: [Busta Shinjuku, バスタ新宿],
      is: coach, at: [35.6886, 139.7008], by: metro, minutes: 32,
      how: Coaches use the fourth floor of the building opposite the south exit of Shinjuku Station. }
  - { name: Bus Terminal Tokyo Yaesu, aka: [Yaesu Bus Terminal, バスターミナル東京八重洲],
      is: coach, at: [35.6794, 139.7690], by: walk, minutes: 15,
      how: "It is in the basement of Tokyo Midtown Yaesu, on the east side of Tokyo Station." }
  - { name: Tokyo International Cruise Terminal, aka: [東京国際クルーズターミナル, Tokyo Cruise Port],
      is: port, at: [35.6175, 139.7710], by: train, minutes: 40,
      how: "Take the Yurikamome from Shimbashi to the stop of the same name, then walk for ten minutes." }
  - { name: Takeshiba Pier, aka: [Takeshiba Passenger Terminal, 竹芝客船ターミナル],
      is: port, at: [35.6538, 139.7625], by: train, minutes: 20,
      how: Ferries for the Izu and Ogasawara islands leave from beside Takeshiba on the Yurikamome. }
dishes:
  - { name: Edomae sushi, for: meal,
      about: "Tokyo's own style, with fish cured, marinated or simmered and pressed on warm vinegared rice." }
  - { name: shoyu ramen, for: meal,
      about: "Wheat noodles in a clear soy broth, usually ordered from a ticket machine by the door." }
  - { name: tempura, for: meal,
      about: "Prawns, whiting and vegetables, fried darker here than elsewhere because of the sesame oil." }
  - { name: cold soba, for: meal,
      about: "Buckwheat noodles to dip, with the cooking water brought afterwards to turn the sauce into soup." }
  - { name: tonkatsu, for: meal,
      about: "A thick breaded pork cutlet, often with free refills of rice and shredded cabbage." }
  - { name: yakitori, for: meal,
      about: "Every part of the chicken, grilled on skewers with either salt or a sweet glaze." }
  - { name: monjayaki, for: meal,
      about: A runny cabbage batter that you cook at the table and scrape up with a tiny spatula. }
  - { name: taiyaki, for: snack, diets: [vegetarian],
      about: A fish-shaped waffle filled with hot red bean paste. }
  - { name: melon pan, for: snack,
      about: "A soft bun with a biscuit crust, named for its looks and sold warm in Asakusa." }
  - { name: a whisky highball, for: drink, diets: [vegetarian, vegan],
      about: "Whisky and soda over plenty of ice, drunk with food in every izakaya." }
sights:
  - { name: Senso-ji, aka: [Sensō-ji, Sensoji Temple, Asakusa Kannon, Asakusa Temple, Kaminarimon, Nakamise, 浅草寺],
      is: temple, area: Asakusa, at: [35.7148, 139.7967], fame: 5, minutes: 90, tags: [religion, history, architecture], setting: outdoor, price: 0,
      hours: "06:00-17:00; Oct-Mar 06:30-17:00", best: morning,
      why: The city's oldest and liveliest temple,
      about: "A temple to Kannon founded in the 7th century, reached through the Thunder Gate and a long lane of snack stalls.",
      tip: "The stalls open at about 10, and the crowds come with them. If you draw a bad fortune, tie it to the rack." }
  - { name: Shibuya Crossing, aka: [Shibuya Scramble Crossing, Scramble Crossing, Hachiko Statue, Hachiko, 渋谷スクランブル交差点],
      is: landmark, area: Shibuya, at: [35.6595, 139.7005], fame: 5, minutes: 40, tags: [local-life, shopping], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: A thousand people crossing at once,
      about: "All traffic stops and the crowd pours in from every corner under giant screens, beside the statue of the dog Hachiko.",
      tip: "Cross once, then watch for free from the glass walkway between the station and Mark City." }
  - { name: Meiji Shrine, aka: [Meiji Jingu, Meiji Jingū, 明治神宮],
      is: temple, area: Harajuku, at: [35.6764, 139.6993], fame: 5, minutes: 75, tags: [religion, nature, history], setting: outdoor, price: 0,
      hours: "05:40-17:20; May-Aug 05:00-18:00; Oct,Feb 06:20-16:40; Nov-Jan 06:40-16:00", best: morning, daylight: true,
      why: A hushed forest shrine behind Harajuku,
      about: "The Shinto shrine of Emperor Meiji stands in a wood grown from 100,000 donated trees.",
      tip: It is ten minutes on gravel from the gate. Wedding processions often cross the courtyard at weekends. }
  - { name: Tsukiji Outer Market, aka: [Tsukiji Market, Tsukiji fish market, 築地場外市場],
      is: market, area: Tsukiji, at: [35.6652, 139.7703], fame: 5, minutes: 90, tags: [food, local-life], setting: outdoor, price: 0,
      hours: "Mo-Sa 07:00-14:00; Jan 1-Jan 4 off", best: morning,
      why: "Graze on tuna, scallops and hot omelette",
      about: "Some 400 stalls and shops selling seafood, knives and tea stayed on when the wholesale market moved.",
      tip: "Many stalls shut on Wednesdays. Bring cash, and eat beside the stall instead of walking on." }
  - { name: teamLab Planets, aka: [teamLab Planets Tokyo, teamLab, チームラボプラネッツ],
      is: gallery, area: Toyosu, at: [35.6491, 139.7898], fame: 5, minutes: 150, tags: [art, science], setting: indoor, price: 3,
      hours: "08:30-22:00", kids: great, book: required,
      why: Wade barefoot through digital art,
      about: "A sequence of mirrored rooms, hanging orchids and a knee-deep pool of projected koi.",
      tip: "Wear trousers that roll above the knee, as some floors are water and others are mirrors." }
  - { name: Shibuya Sky, aka: [Shibuya Scramble Square, 渋谷スカイ],
      is: viewpoint, area: Shibuya, at: [35.6584, 139.7022], fame: 5, minutes: 75, tags: [views, architecture], setting: mixed, price: 2,
      hours: "10:00-22:30; Jan 1 off", best: sunset, book: required,
      why: An open roof 229 metres above Shibuya,
      about: "A glass-edged rooftop that looks straight down on the crossing and, in clear weather, out to Mount Fuji.",
      tip: "Sunset slots go as soon as they are released. The roof shuts in wind or rain, and bags stay in lockers." }
  - { name: Shinjuku Gyoen, aka: [Shinjuku Gyoen National Garden, Shinjuku Gyo-en, 新宿御苑],
      is: garden, area: Shinjuku, at: [35.6852, 139.7101], fame: 4, minutes: 90, tags: [nature], setting: outdoor, price: 1,
      hours: "Tu-Su 09:00-16:30; Mar 15-Sep Tu-Su 09:00-18:00; Mar 25-Apr 24 09:00-18:00; Nov 1-Nov 15 09:00-16:30; Dec 29-Jan 3 off",
      why: Lawns and ponds beneath the skyscrapers,
      about: "A former imperial estate with Japanese, French and English gardens, a glasshouse and some 900 cherry trees.",
      tip: Peak blossom weekends can need a reservation. Alcohol is not allowed in. }
  - { name: Tokyo National Museum, aka: [Tohaku, TNM, 東京国立博物館],
      is: museum, area: Ueno, at: [35.7188, 139.7765], fame: 4, minutes: 150, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 09:30-17:00; Fr,Sa 09:30-20:00; Dec 26-Jan 1 off",
      why: "Samurai armour, screens and woodblocks",
      about: "The largest collection of Japanese art anywhere, spread over several halls at the top of Ueno Park.",
      tip: "Start upstairs in the Honkan, which runs in date order, then see the quiet Horyu-ji Treasures." }
  - { name: Akihabara Electric Town, aka: [Akihabara, Akiba, 秋葉原電気街],
      is: quarter, area: Akihabara, at: [35.6995, 139.7712], fame: 4, minutes: 120, tags: [shopping, local-life], setting: mixed, price: 0,
      hours: "11:00-20:00", best: afternoon,
      why: Floor upon floor of games and anime,
      about: "Streets of arcades, figure shops, retro game dealers and stalls of radio parts.",
      tip: Begin at Radio Kaikan by the station. Top floors and basements often sell adult material. }
  - { name: Tokyo Skytree, aka: [Skytree, Sky Tree, 東京スカイツリー],
      is: viewpoint, area: Sumida, at: [35.7101, 139.8107], fame: 4, minutes: 105, tags: [views, architecture], setting: indoor, price: 2,
      hours: "10:00-22:00", best: sunset, kids: great, book: advised,
      why: The view from Japan's tallest tower,
      about: A 634-metre broadcasting tower with decks at 350 and 450 metres.,
      tip: Check the visibility before you buy. Fuji shows most often in winter. }
  - { name: Imperial Palace East Gardens, aka: [Imperial Palace, Tokyo Imperial Palace, Edo Castle, Kokyo, 皇居東御苑],
      is: garden, area: Marunouchi, at: [35.6866, 139.7573], fame: 4, minutes: 80, tags: [history, nature], setting: outdoor, price: 0,
      hours: "Tu-Th,Sa,Su 09:00-17:00; Apr 15-Aug Tu-Th,Sa,Su 09:00-18:00; Oct Tu-Th,Sa,Su 09:00-16:30; Nov-Feb Tu-Th,Sa,Su 09:00-16:00; Dec 28-Jan 3 off",
      why: Moats and walls of the shoguns' castle,
      about: "The heart of Edo Castle is now a garden, with guardhouses and the stone base of the keep.",
      tip: Enter by the Otemon gate. The palace itself is closed to visitors. }
  - { name: Takeshita Street, aka: [Takeshita-dori, Harajuku, 竹下通り],
      is: quarter, area: Harajuku, at: [35.6712, 139.7050], fame: 4, minutes: 50, tags: [shopping, local-life, food], setting: outdoor, price: 0,
      hours: "10:30-20:00", kids: great,
      why: "Crêpes, photo booths and teen fashion",
      about: "A packed 350-metre lane of cheap clothes, character goods and outsized sweets.",
      tip: It barely moves on weekend afternoons. The calmer shops are across Meiji-dori. }
  - { name: Omoide Yokocho and Kabukicho, aka: [Omoide Yokocho, Memory Lane, Kabukicho, Godzilla Head, 思い出横丁, 歌舞伎町],
      is: nightlife, area: Shinjuku, at: [35.6935, 139.7003], fame: 4, minutes: 75, tags: [nightlife, food, local-life], setting: outdoor, price: 0,
      hours: "17:00-24:00", best: evening, kids: dull,
      why: "Smoky alleys, then the brightest neon",
      about: A post-war lane of tiny grills by the tracks leads to the lights of the biggest night district in Japan.,
      tip: "Never follow a street tout into a bar, as the bills are rigged." }
  - { name: Tokyo Tower, aka: [東京タワー],
      is: viewpoint, area: Roppongi, at: [35.6586, 139.7454], fame: 4, minutes: 70, tags: [views, architecture], setting: indoor, price: 2,
      hours: "09:00-22:30", best: sunset, kids: great,
      why: The orange and white emblem of the city,
      about: "A lattice tower of 1958, with a main deck at 150 metres that sits among the skyscrapers." }
  - { name: teamLab Borderless, aka: [Mori Building Digital Art Museum, Azabudai Hills, チームラボボーダレス],
      is: gallery, area: Roppongi, at: [35.6619, 139.7433], fame: 4, minutes: 150, tags: [art, science], setting: indoor, price: 3,
      hours: "08:30-21:00", kids: great, book: required,
      why: A maze of moving light with no map,
      about: Projected artworks drift from one dark room to the next beneath Azabudai Hills.,
      tip: "Try every curtain and go back to rooms, as they change. It closes on some Tuesdays." }
  - { name: Ginza's Chuo-dori, aka: [Ginza, Ginza Six, Ginza Mitsukoshi, Itoya, 銀座中央通り],
      is: quarter, area: Ginza, at: [35.6712, 139.7649], fame: 4, minutes: 90, tags: [shopping, architecture, food], setting: mixed, price: 0,
      hours: "10:30-20:00; Jan 1 off", best: afternoon,
      why: Grand shops and basement food halls,
      about: "Tokyo's smartest avenue takes in the Wako clock tower, Mitsukoshi and the many floors of stationery at Itoya.",
      tip: The road is closed to cars on weekend afternoons. The roof garden of Ginza Six is free. }
  - { name: Golden Gai, aka: [Shinjuku Golden Gai, 新宿ゴールデン街],
      is: nightlife, area: Shinjuku, at: [35.6940, 139.7047], fame: 4, minutes: 90, tags: [nightlife, local-life], setting: indoor, price: 2,
      hours: "20:00-02:00", best: evening, kids: no,
      why: Two hundred bars of six seats each,
      about: "Six alleys of two-storey wooden bars, each given over to its owner's taste in film, punk or jazz.",
      tip: "Most have a cover charge, shown on the door. Bring cash, and split up if you are more than three." }
  - { name: Ueno Park, aka: [Ueno Koen, Shinobazu Pond, Ueno Toshogu, 上野公園],
      is: park, area: Ueno, at: [35.7140, 139.7730], fame: 4, minutes: 60, tags: [nature, history], setting: outdoor, price: 0,
      hours: "05:00-23:00",
      why: "A lotus pond, shrines and cherry trees",
      about: "Old temple grounds that became one of Japan's first public parks, with the gilded Toshogu shrine of 1651." }
  - { name: Ghibli Museum, aka: [Studio Ghibli Museum, 三鷹の森ジブリ美術館],
      is: museum, area: Kichijoji, at: [35.6962, 139.5704], fame: 3, minutes: 135, tags: [art], setting: indoor, price: 1,
      hours: "We-Mo 10:00-18:00; Dec 27-Jan 2 off", kids: great, book: required,
      why: Miyazaki's own house of animation,
      about: "A storybook building of spiral stairs and sketch-filled studios, with a short film shown only in Ghibli's own cinemas.",
      tip: Tickets go on sale on the 10th for the next month and sell out in hours. It shuts for spells in May and November. }
  - { name: Yanaka Ginza and old lanes, aka: [Yanaka, Yanaka Ginza, Yanaka Cemetery, 谷中銀座],
      is: quarter, area: Yanaka, at: [35.7276, 139.7660], fame: 3, minutes: 105, tags: [local-life, history, food], setting: outdoor, price: 0,
      hours: "10:00-18:00", best: afternoon,
      why: Low-rise Tokyo as it used to be,
      about: "A neighbourhood shopping street of croquette stalls and tea sellers, amid dozens of small temples.",
      tip: Start at Nippori Station and loop through the cemetery. Many shops rest on Mondays. }
  - { name: Hamarikyu Gardens, aka: [Hama-rikyū Gardens, Hama Rikyu, 浜離宮恩賜庭園],
      is: garden, area: Tsukiji, at: [35.6600, 139.7635], fame: 3, minutes: 70, tags: [nature, history], setting: outdoor, price: 1,
      hours: "09:00-17:00; Dec 29-Jan 1 off",
      why: Matcha on a shogun's tidal pond,
      about: "A seaside garden with old duck-hunting hides and a 300-year-old pine, backed by the towers of Shiodome.",
      tip: The island teahouse serves tea and a sweet without booking. }
  - { name: Tokyo Metropolitan Government Building, aka: [Tocho, TMG Building, 東京都庁],
      is: viewpoint, area: Shinjuku, at: [35.6896, 139.6921], fame: 3, minutes: 60, tags: [views, architecture], setting: indoor, price: 0,
      hours: "09:30-22:00; Dec 29-Jan 3 off", best: sunset,
      why: A free view from the 45th floor,
      about: Kenzo Tange's twin-towered city hall has observation rooms at 202 metres.,
      tip: "The towers take turns to close, so check which is open. Projections play on the east face after dark." }
  - { name: Omotesando and Cat Street, aka: [Omotesandō, Cat Street, Ura-Harajuku, 表参道],
      is: quarter, area: Harajuku, at: [35.6672, 139.7085], fame: 3, minutes: 75, tags: [architecture, shopping], setting: outdoor, price: 0,
      hours: "11:00-20:00",
      why: Star architects along one leafy avenue,
      about: "Shops by Ando, Ito and SANAA line the boulevard, and vintage dealers fill the lane that crosses it." }
  - { name: Edo-Tokyo Museum, aka: [江戸東京博物館],
      is: museum, area: Sumida, at: [35.6964, 139.7957], fame: 3, minutes: 135, tags: [history, architecture], setting: indoor, price: 1,
      hours: "Tu-Su 09:30-17:30; Sa 09:30-19:30; Dec 26-Jan 1 off", kids: great,
      why: Four centuries of the city at full size,
      about: "Walk over a replica of Nihonbashi bridge to tenement rooms, a kabuki theatre front and crowded scale models." }
  - { name: Nezu Museum, aka: [根津美術館],
      is: museum, area: Harajuku, at: [35.6622, 139.7171], fame: 3, minutes: 90, tags: [art, nature, architecture], setting: mixed, price: 1,
      hours: "Tu-Su 10:00-17:00; Dec 25-Jan 5 off", book: advised, kids: dull,
      why: Asian art and a hidden hillside garden,
      about: "A railway magnate's bronzes, screens and tea wares, in a Kengo Kuma building above ponds and teahouses.",
      tip: "It closes between exhibitions, so check the calendar. Korin's iris screens come out from mid-April." }
  - { name: Mori Art Museum, aka: [Roppongi Hills, 森美術館],
      is: gallery, area: Roppongi, at: [35.6604, 139.7292], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2,
      hours: "10:00-22:00; Tu 10:00-17:00",
      why: Contemporary art on the 53rd floor,
      about: "Large changing shows, strong on Asian artists, at the top of the Roppongi Hills tower.",
      tip: It shuts for some weeks between shows. The Tokyo City View deck below has its own ticket. }
  - { name: Ameyoko, aka: [Ameya-Yokochō, Ameyoko Market, アメ横],
      is: market, area: Ueno, at: [35.7100, 139.7745], fame: 3, minutes: 50, tags: [food, shopping, local-life], setting: outdoor, price: 0,
      hours: "10:00-20:00; Jan 1 off", best: afternoon,
      why: A shouting bazaar under the railway,
      about: "The post-war black market lives on as stalls of dried fish, trainers, fruit on sticks and pavement bars." }
  - { name: Kabuki-za, aka: [Kabukiza Theatre, Kabuki, 歌舞伎座],
      is: show, area: Ginza, at: [35.6695, 139.7679], fame: 3, minutes: 90, tags: [art, music, history], setting: indoor, price: 2,
      hours: "11:00-15:30,16:30-20:30; Dec 27-Jan 1 off", book: advised, kids: dull,
      why: One act of kabuki from the gallery,
      about: "The main kabuki theatre stages a matinée and a late programme on most days, and sells top-floor seats by the act.",
      tip: "Single-act seats go online at noon the day before. Check the act's start time, and note that the last days of each month are dark." }
  - { name: Kappabashi Kitchen Street, aka: [Kappabashi-dori, Kappabashi, Kitchen Town, かっぱ橋道具街],
      is: shop, area: Asakusa, at: [35.7140, 139.7888], fame: 3, minutes: 60, tags: [shopping, food], setting: mixed, price: 0,
      hours: "Mo-Sa 10:00-17:00; Dec 31-Jan 3 off",
      why: "Knives, bowls and plastic sushi",
      about: About 170 shops supply the city's restaurants and sell to anyone.,
      tip: Many knife shops will engrave your name. Pack the knife in hold luggage. }
  - { name: Sumida River cruise, aka: [Tokyo Cruise, Tokyo water bus, 水上バス],
      is: boat, area: Asakusa, at: [35.7108, 139.7984], fame: 3, minutes: 90, tags: [views], setting: mixed, price: 2,
      hours: "10:00-17:00", kids: great,
      why: Under a dozen bridges to the bay,
      about: Water buses run from Asakusa down to Hinode Pier in about 40 minutes each way.,
      tip: "Sailings vary by day, so check the timetable. Some boats call at Hamarikyu or carry on to Odaiba." }
  - { name: Odaiba Seaside Park, aka: [Odaiba, Odaiba Marine Park, Rainbow Bridge, お台場海浜公園],
      is: park, area: Odaiba, at: [35.6300, 139.7750], fame: 3, minutes: 70, tags: [views, beach], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, kids: great, daylight: false,
      why: The skyline behind Rainbow Bridge,
      about: A bayside boardwalk with a strip of sand and a small Statue of Liberty.,
      tip: Sit at the very front of the driverless Yurikamome for the loop on to the bridge. }
  - { name: Tokyo Station and Marunouchi, aka: [Marunouchi Station Building, Tokyo Character Street, KITTE, 東京駅丸の内駅舎],
      is: landmark, area: Marunouchi, at: [35.6812, 139.7655], fame: 3, minutes: 50, tags: [architecture, shopping], setting: mixed, price: 0,
      hours: "10:00-21:00",
      why: Red-brick domes among glass towers,
      about: "The restored station of 1914 faces the palace, with streets of character shops and ramen beneath it.",
      tip: "The free roof garden of KITTE, next door, looks down on the bullet trains." }
  - { name: Nijubashi Bridge, aka: [Nijūbashi, Kokyo Gaien, Imperial Palace Plaza, 二重橋],
      is: landmark, area: Marunouchi, at: [35.6802, 139.7537], fame: 3, minutes: 35, tags: [history, views], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: The classic view of the palace moat,
      about: "Beyond a plaza of clipped black pines, two bridges and a white watchtower mark the emperor's front gate." }
  - { name: Yoyogi Park, aka: [Yoyogi Koen, 代々木公園],
      is: park, area: Harajuku, at: [35.6717, 139.6949], fame: 3, minutes: 50, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "24/7", kids: great, best: afternoon,
      why: Where Tokyo picnics and rehearses,
      about: "Wide lawns on the site of the 1964 Olympic village, with dancers and food festivals at weekends." }
  - { name: Gotoku-ji, aka: [Gōtoku-ji, Gotokuji Temple, Lucky Cat Temple, 豪徳寺],
      is: temple, area: Setagaya, at: [35.6488, 139.6474], fame: 3, minutes: 50, tags: [religion, history], setting: outdoor, price: 0,
      hours: "06:00-17:00", daylight: true,
      why: Thousands of beckoning cats,
      about: "A suburban Zen temple that claims the first maneki-neko, whose figurines are brought back when a wish comes true.",
      tip: "The office that sells the cats shuts at about 15:00 and often runs out." }
  - { name: Shimokitazawa, aka: [Shimokita, 下北沢],
      is: quarter, area: Setagaya, at: [35.6616, 139.6670], fame: 3, minutes: 120, tags: [shopping, local-life, music], setting: outdoor, price: 0,
      hours: "12:00-20:00", best: afternoon,
      why: "Vintage clothes, records and curry",
      about: "A tangle of lanes too narrow for much traffic, full of second-hand shops, little theatres and cafés." }
  - { name: Nakameguro and Daikanyama, aka: [Nakameguro, Daikanyama, Meguro River, Daikanyama T-Site, 中目黒],
      is: quarter, area: Meguro, at: [35.6462, 139.6985], fame: 3, minutes: 105, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "11:00-20:00", best: afternoon, kids: dull,
      why: Canal-side cafés and a great bookshop,
      about: "Follow the cherry trees along the Meguro River, then climb to the boutiques around Tsutaya Books." }
  - { name: Nezu Shrine, aka: [Nezu Jinja, 根津神社],
      is: temple, area: Yanaka, at: [35.7202, 139.7607], fame: 3, minutes: 40, tags: [religion, architecture, nature], setting: outdoor, price: 0,
      hours: "06:00-17:00", daylight: true,
      why: A tunnel of red gates with few crowds,
      about: Lacquered halls of 1706 stand below a bank of azaleas that flowers in April. }
  - { name: Zojo-ji, aka: [Zōjō-ji, Zojoji Temple, 増上寺],
      is: temple, area: Roppongi, at: [35.6575, 139.7483], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0,
      hours: "09:00-17:00",
      why: Temple roofs framed by Tokyo Tower,
      about: The Tokugawa family temple has the tombs of six shoguns and rows of small stone Jizo in red caps. }
  - { name: National Museum of Nature and Science, aka: [Kahaku, 国立科学博物館],
      is: museum, area: Ueno, at: [35.7163, 139.7765], fame: 3, minutes: 135, tags: [science, animals], setting: indoor, price: 1,
      hours: "Tu-Su 09:00-17:00; Dec 28-Jan 1 off", kids: great,
      why: Dinosaurs and the real Hachiko,
      about: "Two buildings of fossils, stuffed mammals and hands-on physics, with a spherical cinema." }
  - { name: Rikugien, aka: [Rikugi-en, Rikugien Gardens, 六義園],
      is: garden, area: Yanaka, at: [35.7330, 139.7465], fame: 3, minutes: 65, tags: [nature, history], setting: outdoor, price: 1,
      hours: "09:00-17:00; Dec 29-Jan 1 off",
      why: A strolling garden built from poems,
      about: "A lord's garden of 1702, known for one huge weeping cherry and for its maples in late November." }
  - { name: Koishikawa Korakuen, aka: [Koishikawa Kōrakuen Garden, 小石川後楽園],
      is: garden, area: Koishikawa, at: [35.7056, 139.7493], fame: 3, minutes: 60, tags: [nature, history], setting: outdoor, price: 1,
      hours: "09:00-17:00; Dec 29-Jan 1 off",
      why: Famous landscapes in miniature,
      about: "Begun in 1629, it copies scenes from China and Kyoto, with a full-moon bridge and a small rice field." }
  - { name: Yurakucho arches, aka: [Yurakucho Gado-shita, Yakitori Alley, 有楽町ガード下],
      is: nightlife, area: Ginza, at: [35.6733, 139.7612], fame: 3, minutes: 70, tags: [nightlife, local-life, food], setting: mixed, price: 2,
      hours: "17:00-23:00; Dec 31-Jan 3 off", best: evening, kids: dull,
      why: Beer and skewers under the trains,
      about: Office workers loosen their ties in lantern-lit bars built into the brick railway viaduct. }
  - { name: Karaoke in Shibuya, aka: [Karaoke Kan, Karaoke, カラオケ館],
      is: activity, area: Shibuya, at: [35.6608, 139.6983], fame: 3, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "11:00-05:00", best: evening,
      why: A private room and two microphones,
      about: "Karaoke Kan and its neighbours off Center Gai rent rooms by the half hour, with plenty of songs in English.",
      tip: "The price is per person, and usually one drink each is required. Children must leave by about 22:00." }
  - { name: Hoppy Street, aka: [Hoppy-dori, ホッピー通り],
      is: nightlife, area: Asakusa, at: [35.7137, 139.7940], fame: 3, minutes: 70, tags: [nightlife, local-life], setting: mixed, price: 2,
      hours: "12:00-22:30", best: evening, kids: dull,
      why: Pavement bars beside the floodlit temple,
      about: "A row of open-fronted bars serves beef stew and Hoppy, a malt mixer for shochu.",
      tip: "Walk back through Senso-ji, which is lit until 23:00 and almost empty." }
  - { name: National Art Center, aka: ["The National Art Center, Tokyo", NACT, 国立新美術館],
      is: gallery, area: Roppongi, at: [35.6653, 139.7264], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 2,
      hours: "We-Mo 10:00-18:00; Dec 25-Jan 7 off", kids: dull,
      why: Big exhibitions behind a wave of glass,
      about: "Kisho Kurokawa's hall has no collection of its own, only loan shows and an atrium that is free to enter." }
  - { name: Sumida Hokusai Museum, aka: [Hokusai Museum, すみだ北斎美術館],
      is: museum, area: Sumida, at: [35.6963, 139.8004], fame: 2, minutes: 60, tags: [art, architecture], setting: indoor, price: 1,
      hours: "Tu-Su 09:30-17:30; Dec 29-Jan 1 off",
      why: "The Great Wave's maker, on his home turf",
      about: A small aluminium-clad museum traces Hokusai's seventy working years.,
      tip: The permanent room shows replicas. Original prints are in the special exhibitions. }
  - { name: National Museum of Western Art, aka: [NMWA, 国立西洋美術館],
      is: gallery, area: Ueno, at: [35.7154, 139.7758], fame: 2, minutes: 80, tags: [art, architecture], setting: indoor, price: 1,
      hours: "Tu-Su 09:30-17:30; Fr,Sa 09:30-20:00; Dec 28-Jan 1 off", kids: dull,
      why: Monet and Rodin in a Le Corbusier box,
      about: A shipbuilder's collection of French art fills the architect's only building in East Asia. }
  - { name: Toyosu Market, aka: [Toyosu Fish Market, Senkyaku Banrai, 豊洲市場],
      is: market, area: Toyosu, at: [35.6452, 139.7825], fame: 2, minutes: 90, tags: [food, local-life], setting: indoor, price: 0,
      hours: "Mo,Tu,Th-Sa 05:00-14:00; Dec 31-Jan 4 off", best: morning,
      why: Sushi at the wholesale fish market,
      about: "Visitors watch the trade from glassed-in corridors, then eat in the market's own restaurants.",
      tip: "The tuna auction is over by 06:30, and its close-up deck is allotted by lottery a month ahead." }
  - { name: Kagurazaka, aka: [神楽坂],
      is: quarter, area: Koishikawa, at: [35.7015, 139.7400], fame: 2, minutes: 75, tags: [local-life, food, history], setting: outdoor, price: 0,
      hours: "11:00-21:00", best: afternoon, kids: dull,
      why: Cobbled geisha lanes with a French accent,
      about: Black-fenced alleys of old restaurants and new bistros climb to Kengo Kuma's glass Akagi Shrine. }
  - { name: Ueno Zoo, aka: [上野動物園],
      is: zoo, area: Ueno, at: [35.7165, 139.7712], fame: 2, minutes: 150, tags: [animals], setting: outdoor, price: 1,
      hours: "Tu-Su 09:30-17:00; Dec 29-Jan 1 off", kids: great,
      why: "Gorillas, tigers and a staring shoebill",
      about: "Japan's oldest zoo spreads down a hill to Shinobazu Pond, with a five-storey pagoda in its grounds." }
  - { name: Sumida Aquarium, aka: [すみだ水族館],
      is: aquarium, area: Sumida, at: [35.7099, 139.8096], fame: 2, minutes: 90, tags: [animals], setting: indoor, price: 2,
      hours: "10:00-20:00; Sa,Su 09:00-21:00", kids: great,
      why: Penguins and jellyfish under the Skytree,
      about: "A compact indoor aquarium built around an open penguin pool, with a gallery of fancy goldfish." }
  - { name: Inokashira Park, aka: [井の頭公園],
      is: park, area: Kichijoji, at: [35.6997, 139.5760], fame: 2, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "24/7", kids: great,
      why: Swan boats on a wooded pond,
      about: "A spring-fed pond with a red shrine, between Kichijoji's shopping arcades and the Ghibli Museum." }
  - { name: Nintendo Tokyo and Pokémon Center, aka: [Shibuya Parco, Nintendo Store, Pokemon Center Shibuya, 渋谷パルコ],
      is: shop, area: Shibuya, at: [35.6620, 139.6988], fame: 2, minutes: 60, tags: [shopping], setting: indoor, price: 0,
      hours: "10:00-21:00; Jan 1 off", kids: great,
      why: Mario and Pikachu share a floor,
      about: "The sixth floor of Shibuya Parco holds the official Nintendo, Pokémon, Capcom and Jump shops." }
  - { name: Ota Memorial Museum of Art, aka: [Ukiyo-e Ōta Memorial Museum of Art, 太田記念美術館],
      is: gallery, area: Harajuku, at: [35.6694, 139.7049], fame: 2, minutes: 50, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:30-17:30; Dec 20-Jan 5 off", kids: dull,
      why: "Original woodblock prints, close up",
      about: "Two dim, quiet floors show a changing selection from some 15,000 ukiyo-e.",
      tip: "It closes for rehanging, usually in the last days of the month." }
  - { name: National Museum of Modern Art, aka: ["National Museum of Modern Art, Tokyo", MOMAT, 東京国立近代美術館],
      is: gallery, area: Marunouchi, at: [35.6905, 139.7547], fame: 2, minutes: 90, tags: [art, history], setting: indoor, price: 1,
      hours: "Tu-Su 10:00-17:00; Fr,Sa 10:00-20:00; Dec 28-Jan 1 off", kids: dull,
      why: How Japanese painting met the West,
      about: "Japanese art from 1900 onwards, including rarely seen war paintings, with a lounge over the palace moat." }
  - { name: Nihonbashi's old shops, aka: [Nihonbashi, Nihombashi, Mitsukoshi, 日本橋],
      is: quarter, area: Marunouchi, at: [35.6850, 139.7742], fame: 2, minutes: 75, tags: [shopping, history, food], setting: mixed, price: 0,
      hours: "10:00-19:00; Jan 1 off", kids: dull,
      why: Merchants in business since the shoguns,
      about: "Sellers of paper, knives and dried bonito cluster round Mitsukoshi and the bridge from which Japan's roads are measured." }
  - { name: Kanda Myojin, aka: [Kanda Shrine, 神田明神],
      is: temple, area: Akihabara, at: [35.7020, 139.7679], fame: 2, minutes: 30, tags: [religion, history], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: The shrine that blesses computers,
      about: A vermilion shrine where firms pray for good business and anime fans draw on the prayer tablets. }
  - { name: Kiyosumi Garden, aka: [Kiyosumi Teien, 清澄庭園],
      is: garden, area: Sumida, at: [35.6800, 139.7975], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 1,
      hours: "09:00-17:00; Dec 29-Jan 1 off",
      why: Stepping stones among carp and turtles,
      about: "Mitsubishi's founding family shipped in rocks from all over Japan for this pond garden, now ringed by coffee roasters." }
  - { name: Hie Shrine, aka: [Hie Jinja, 日枝神社],
      is: temple, area: Roppongi, at: [35.6747, 139.7396], fame: 2, minutes: 35, tags: [religion, history], setting: outdoor, price: 0,
      hours: "06:00-17:00", daylight: true,
      why: A staircase of ninety red gates,
      about: "The guardian shrine of Edo Castle sits on a knoll in Akasaka, watched over by stone monkeys." }
  - { name: Spa LaQua, aka: [LaQua, スパ ラクーア],
      is: spa, area: Koishikawa, at: [35.7070, 139.7530], fame: 2, minutes: 120, tags: [wellness], setting: indoor, price: 2,
      hours: "11:00-24:00", best: evening, kids: no,
      why: Soak in a hot spring in mid-city,
      about: Indoor and open-air baths fed from deep beneath Tokyo Dome City.,
      tip: Bathing is naked and single-sex. People with tattoos are not admitted. }
  - { name: Blue Note Tokyo, aka: [ブルーノート東京],
      is: show, area: Harajuku, at: [35.6612, 139.7161], fame: 2, minutes: 80, tags: [music, nightlife], setting: indoor, price: 4,
      hours: "Mo-Fr 20:30-22:00; Sa,Su 19:30-21:00", best: evening, kids: no, book: required,
      why: Touring jazz names in a basement club,
      about: "A supper club in Aoyama with two sets a night, of which the second suits an early dinner." }
  - { name: New York Bar, aka: [Park Hyatt Tokyo, Lost in Translation bar],
      is: nightlife, area: Shinjuku, at: [35.6856, 139.6907], fame: 2, minutes: 80, tags: [nightlife, views, music], setting: indoor, price: 3,
      hours: "17:00-23:00", best: evening, kids: no,
      why: Jazz and whisky on the 52nd floor,
      about: The Park Hyatt's bar from Lost in Translation has a live band and windows two storeys high.,
      tip: There is a cover charge once the music starts. Dress smartly. }
  - { name: Nonbei Yokocho, aka: [Drunkard's Alley, のんべい横丁],
      is: nightlife, area: Shibuya, at: [35.6603, 139.7018], fame: 2, minutes: 60, tags: [nightlife, local-life], setting: indoor, price: 2,
      hours: "Mo-Sa 18:00-24:00; Dec 31-Jan 3 off", best: evening, kids: no,
      why: Cupboard-sized bars from the 1950s,
      about: "Two lantern-hung lanes survive beside the tracks, a minute from Shibuya Crossing." }
  - { name: Ebisu Yokocho, aka: [恵比寿横丁],
      is: nightlife, area: Meguro, at: [35.6482, 139.7110], fame: 2, minutes: 75, tags: [nightlife, food, local-life], setting: indoor, price: 2,
      hours: "17:00-02:00; Dec 31-Jan 3 off", best: evening, kids: no,
      why: Elbow to elbow with off-duty Tokyo,
      about: "An old shopping arcade crammed with some twenty loud stalls, where tables soon start talking to each other." }
  - { name: Hanayashiki, aka: [Asakusa Hanayashiki, 浅草花やしき],
      is: theme-park, area: Asakusa, at: [35.7155, 139.7947], fame: 2, minutes: 120, tags: [adventure], setting: outdoor, price: 2,
      hours: "10:00-18:00", kids: great,
      why: "Japan's oldest funfair, pocket-sized",
      about: Gentle rides and a roller coaster of 1953 that skims the neighbours' walls.,
      tip: Rides cost extra on top of entry. It shuts on some weekdays for maintenance. }
  - { name: Tokyo Joypolis, aka: [Joypolis, 東京ジョイポリス],
      is: theme-park, area: Odaiba, at: [35.6288, 139.7753], fame: 2, minutes: 180, tags: [adventure], setting: indoor, price: 3,
      hours: "11:00-19:00; Sa,Su 10:00-20:00", kids: great,
      why: Three floors of indoor rides,
      about: "An amusement park inside the Decks mall, with simulators and a spinning coaster.",
      tip: "Most rides need a height of at least 110 cm, and several 130 cm." }
  - { name: 21_21 Design Sight, aka: [21 21 Design Sight, Tokyo Midtown],
      is: gallery, area: Roppongi, at: [35.6675, 139.7303], fame: 1, minutes: 60, tags: [art, architecture], setting: indoor, price: 2,
      hours: "We-Mo 10:00-19:00; Dec 27-Jan 3 off",
      why: Playful shows about everyday design,
      about: "Issey Miyake's design gallery lies mostly underground, beneath a folded steel roof by Tadao Ando.",
      tip: "Check that a show is on, as there is no permanent display." }
  - { name: Jimbocho book town, aka: [Jinbōchō, Jimbocho, 神保町],
      is: quarter, area: Akihabara, at: [35.6959, 139.7590], fame: 1, minutes: 75, tags: [shopping, local-life, art], setting: mixed, price: 0,
      hours: "Mo-Sa 11:00-18:00; Dec 31-Jan 3 off", kids: dull,
      why: "Old books, maps and prints",
      about: "More than a hundred second-hand bookshops, most facing north to keep the sun off their stock." }
  - { name: Tokyo Toy Museum, aka: [東京おもちゃ美術館],
      is: museum, area: Shinjuku, at: [35.6895, 139.7180], fame: 1, minutes: 105, tags: [local-life], setting: indoor, price: 1,
      hours: "Fr-We 10:00-16:00; Dec 27-Jan 4 off", kids: great, book: advised,
      why: A school full of wooden toys to play with,
      about: "Volunteers in red aprons teach spinning tops and board games in old classrooms, best for children under eight." }
  - { name: KidZania Tokyo, aka: [キッザニア東京],
      is: activity, area: Toyosu, at: [35.6560, 139.7918], fame: 1, minutes: 270, tags: [adventure], setting: indoor, price: 3,
      hours: "09:00-15:00,16:00-21:00", kids: great, book: required,
      why: Children try out grown-up jobs,
      about: "A scaled-down town where those aged 3 to 15 work as pilots, bakers or firefighters while parents watch.",
      tip: Most jobs are run in Japanese. Wednesdays have the most in English. }
  - { name: Fire Museum, aka: [Tokyo Fire Museum, 消防博物館],
      is: museum, area: Shinjuku, at: [35.6882, 139.7198], fame: 1, minutes: 60, tags: [history, science], setting: indoor, price: 0,
      hours: "Tu-Su 09:30-17:00; Dec 29-Jan 3 off", kids: great,
      why: Fire engines and a rooftop helicopter,
      about: "The fire brigade's free museum, above Yotsuya-sanchome Station, tells how a wooden city fought its blazes." }
eateries:
  - { name: Asakusa Imahan, aka: [浅草今半], area: Asakusa, at: [35.7140, 139.7922],
      cuisine: [japanese, sukiyaki], price: 4, serves: [lunch, dinner],
      hours: "11:30-21:30; Dec 31,Jan 1 off", book: advised,
      why: Wagyu sukiyaki from a house of 1895,
      tip: The lunch sets cost a fraction of dinner. }
  - { name: Daikokuya Tempura, aka: [大黒家天麩羅], area: Asakusa, at: [35.7128, 139.7954],
      cuisine: [japanese, tempura], price: 2, serves: [lunch, dinner],
      hours: "11:00-20:00",
      why: "Dark, saucy prawn tempura over rice" }
  - { name: Sometaro, aka: [染太郎], area: Asakusa, at: [35.7108, 139.7907],
      cuisine: [japanese, okonomiyaki], price: 1, serves: [lunch, dinner],
      hours: "Th-Mo 12:00-15:00,17:30-20:15; Dec 31-Jan 3 off", kids: great,
      why: Cook your own pancakes on tatami,
      tip: "It takes cash only, and the old house is very hot in summer." }
  - { name: Ayam-Ya Okachimachi, aka: [Ayam-Ya], area: Ueno, at: [35.7063, 139.7778],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner], diets: [halal],
      hours: "Mo-Sa 11:30-15:00,17:30-21:30; Dec 31-Jan 3 off",
      why: "Halal chicken ramen, mild or fiery" }
  - { name: Asakusa Kagetsudo, aka: [浅草花月堂], area: Asakusa, at: [35.7146, 139.7952],
      cuisine: [bakery, sweets], price: 1, serves: [snack],
      hours: "10:00-16:00", kids: great,
      why: "Giant melon pan, warm from the oven" }
  - { name: Kamiya Bar, aka: [神谷バー], area: Asakusa, at: [35.7109, 139.7977],
      cuisine: [bar, yoshoku], price: 1, serves: [drinks],
      hours: "We-Mo 11:00-20:00; Dec 31-Jan 3 off", kids: dull,
      why: Denki Bran liqueur in a bar of 1880 }
  - { name: Sushizanmai Honten, aka: [すしざんまい本店], area: Tsukiji, at: [35.6659, 139.7706],
      cuisine: [japanese, sushi], price: 2, serves: [breakfast, lunch, dinner],
      hours: "24/7",
      why: "Tuna in every cut, with a picture menu" }
  - { name: Tsukiji Sushisay Honten, aka: [築地寿司清], area: Tsukiji, at: [35.6651, 139.7700],
      cuisine: [japanese, sushi], price: 3, serves: [lunch, dinner],
      hours: "Th-Tu 11:00-14:30,17:00-20:00; Dec 31-Jan 3 off",
      why: Classic counter sushi since 1889 }
  - { name: Sushi Dai, aka: [寿司大], area: Toyosu, at: [35.6446, 139.7811],
      cuisine: [japanese, sushi], price: 3, serves: [breakfast, lunch],
      hours: "Mo,Tu,Th-Sa 06:00-14:00; Dec 31-Jan 4 off", book: advised, kids: dull,
      why: The fish market's most wanted counter,
      tip: "Without a booking, the day's places can be gone by dawn." }
  - { name: Toyosu Senkyaku Banrai food street, aka: [豊洲 千客万来], area: Toyosu, at: [35.6460, 139.7835],
      cuisine: [japanese, seafood], price: 2, serves: [lunch, snack],
      hours: "10:00-18:00",
      why: Seafood bowls and skewers by the market }
  - { name: Ginza Kagari, aka: [銀座 篝], area: Ginza, at: [35.6711, 139.7613],
      cuisine: [japanese, ramen], price: 2, serves: [lunch, dinner],
      hours: "11:00-21:30; Dec 31-Jan 3 off",
      why: Creamy chicken ramen down an alley }
  - { name: Rengatei, aka: [煉瓦亭], area: Ginza, at: [35.6728, 139.7660],
      cuisine: [japanese, yoshoku], price: 2, serves: [lunch, dinner],
      hours: "Mo-Sa 11:15-14:30,17:30-20:30; Dec 31-Jan 3 off",
      why: Where the breaded pork cutlet began }
  - { name: Ginza Kyubey, aka: [Kyubey, 銀座久兵衛], area: Ginza, at: [35.6685, 139.7612],
      cuisine: [japanese, sushi], price: 4, serves: [lunch, dinner],
      hours: "Tu-Sa 11:30-14:00,17:00-22:00; Dec 31-Jan 3 off", book: required, kids: dull,
      why: Top-class sushi that is kind to beginners }
  - { name: Beer Hall Lion Ginza, aka: [Ginza Lion, ビヤホールライオン], area: Ginza, at: [35.6692, 139.7631],
      cuisine: [beer-hall, yoshoku], price: 2, serves: [lunch, dinner, drinks],
      hours: "11:30-22:00; Jan 1 off",
      why: A tiled beer hall unchanged since 1934 }
  - { name: Ain Soph. Ginza, aka: [Ain Soph], area: Ginza, at: [35.6697, 139.7685],
      cuisine: [japanese, vegan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "We-Mo 11:30-15:00,18:00-21:00; Dec 31-Jan 3 off", book: advised,
      why: Vegan set meals next to the Kabuki-za }
  - { name: Café de l'Ambre, aka: [カフェ・ド・ランブル], area: Ginza, at: [35.6679, 139.7622],
      cuisine: [coffee], price: 2, serves: [snack],
      hours: "Tu-Su 12:00-18:30; Dec 31-Jan 3 off", kids: dull,
      why: Nothing but coffee since 1948 }
  - { name: Rokurinsha, aka: [六厘舎, Tokyo Ramen Street], area: Marunouchi, at: [35.6801, 139.7679],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "10:00-22:30",
      why: Thick noodles to dip in a rich broth,
      tip: It is in the basement on the Yaesu side. Expect to queue for half an hour. }
  - { name: T's Tantan, aka: [T'sたんたん], area: Marunouchi, at: [35.6795, 139.7672],
      cuisine: [japanese, ramen, vegan], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "10:00-22:00",
      why: Vegan sesame ramen in Tokyo Station,
      tip: "It is inside the JR gates, so you need a train or platform ticket." }
  - { name: Nemuro Hanamaru, aka: [根室花まる], area: Marunouchi, at: [35.6797, 139.7648],
      cuisine: [japanese, sushi], price: 2, serves: [lunch, dinner],
      hours: "11:00-22:00; Jan 1 off", kids: great,
      why: Conveyor-belt sushi from Hokkaido,
      tip: Take a queue ticket on the fifth floor of KITTE and wait on the roof. }
  - { name: Tonkatsu Maisen, aka: [Maisen Aoyama, まい泉], area: Harajuku, at: [35.6680, 139.7115],
      cuisine: [japanese, tonkatsu], price: 2, serves: [lunch, dinner],
      hours: "11:00-21:00",
      why: Tender cutlets in a former bathhouse }
  - { name: Afuri Harajuku, aka: [阿夫利], area: Harajuku, at: [35.6730, 139.7038],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "11:00-23:00",
      why: "Light yuzu ramen, with a vegan bowl" }
  - { name: Brown Rice, aka: [Brown Rice by Neal's Yard], area: Harajuku, at: [35.6663, 139.7100],
      cuisine: [japanese, vegan], price: 2, serves: [lunch], diets: [vegetarian, vegan],
      hours: "11:30-17:00; Dec 31-Jan 3 off",
      why: Plant-based set lunches off Omotesando }
  - { name: Sakuratei, aka: [さくら亭], area: Harajuku, at: [35.6718, 139.7085],
      cuisine: [japanese, okonomiyaki], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "11:00-23:00; Dec 31-Jan 3 off", kids: great,
      why: Griddle your own among the murals }
  - { name: Uobei Shibuya, aka: [魚べい], area: Shibuya, at: [35.6594, 139.6979],
      cuisine: [japanese, sushi], price: 1, serves: [lunch, dinner],
      hours: "11:00-23:00", kids: great,
      why: Cheap sushi that arrives on a rail }
  - { name: Ichiran Shibuya, aka: [一蘭], area: Shibuya, at: [35.6611, 139.7010],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "10:00-24:00",
      why: Pork-bone ramen in a booth for one }
  - { name: Sushi no Midori Shibuya, aka: [Midori Sushi, 美登利寿司], area: Shibuya, at: [35.6582, 139.6985],
      cuisine: [japanese, sushi], price: 2, serves: [lunch, dinner],
      hours: "11:00-15:00,17:00-21:00; Sa,Su 11:00-21:00; Jan 1 off",
      why: Oversized nigiri at fair prices }
  - { name: Tsunahachi, aka: [Tempura Shinjuku Tsunahachi, つな八], area: Shinjuku, at: [35.6908, 139.7033],
      cuisine: [japanese, tempura], price: 2, serves: [lunch, dinner],
      hours: "11:00-22:00; Dec 31,Jan 1 off",
      why: Tempura served piece by piece }
  - { name: Fuunji, aka: [風雲児], area: Shinjuku, at: [35.6869, 139.6967],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner],
      hours: "11:00-15:00,17:00-21:00; Dec 31-Jan 3 off", kids: dull,
      why: Dipping noodles worth the quick queue }
  - { name: Shinjuku Nakamuraya Manna, aka: [新宿中村屋], area: Shinjuku, at: [35.6916, 139.7022],
      cuisine: [curry, yoshoku], price: 2, serves: [lunch, dinner],
      hours: "11:00-21:00; Jan 1 off",
      why: An Indian exile's chicken curry of 1927 }
  - { name: Gonpachi Nishi-Azabu, aka: [権八, Kill Bill restaurant], area: Roppongi, at: [35.6601, 139.7236],
      cuisine: [japanese, izakaya], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "11:30-24:00", book: advised,
      why: Skewers and soba in a galleried hall }
  - { name: Tsurutontan Roppongi, aka: [つるとんたん], area: Roppongi, at: [35.6625, 139.7345],
      cuisine: [japanese, udon], price: 2, serves: [lunch, dinner],
      hours: "11:00-23:00",
      why: Udon in bowls as big as basins }
  - { name: Gluten Free T's Kitchen, area: Roppongi, at: [35.6645, 139.7305],
      cuisine: [japanese], price: 2, serves: [lunch, dinner], diets: [gluten-free, vegetarian, vegan],
      hours: "12:00-20:30; Dec 31-Jan 3 off", book: advised,
      why: "Gyoza, ramen and tempura without wheat" }
  - { name: Naniwaya Sohonten, aka: [浪花家総本店], area: Roppongi, at: [35.6563, 139.7346],
      cuisine: [sweets], price: 1, serves: [snack], diets: [vegetarian],
      hours: "Th-Mo 11:00-19:00; Dec 31-Jan 3 off",
      why: Taiyaki baked one at a time since 1909 }
  - { name: Izuei Honten, aka: [伊豆榮], area: Ueno, at: [35.7098, 139.7725],
      cuisine: [japanese, eel], price: 3, serves: [lunch, dinner],
      hours: "11:00-21:00",
      why: Charcoal-grilled eel by Shinobazu Pond }
  - { name: Innsyoutei, aka: [Inshotei, 韻松亭], area: Ueno, at: [35.7139, 139.7726],
      cuisine: [japanese, kaiseki], price: 3, serves: [lunch, dinner],
      hours: "11:00-15:00,17:00-21:00; Dec 31-Jan 3 off", book: advised,
      why: Tofu and seasonal baskets in the park }
  - { name: Hantei, aka: [はん亭], area: Yanaka, at: [35.7171, 139.7665],
      cuisine: [japanese, kushiage], price: 3, serves: [lunch, dinner],
      hours: "Tu-Su 11:30-14:30,17:00-21:30; Dec 31-Jan 3 off", book: advised,
      why: Fried skewers in a three-storey relic }
  - { name: Kayaba Coffee, aka: [カヤバ珈琲], area: Yanaka, at: [35.7213, 139.7707],
      cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack],
      hours: "Tu-Su 08:00-18:00; Dec 31-Jan 3 off",
      why: Egg sandwiches in an old corner house }
  - { name: Kanda Matsuya, aka: [神田まつや], area: Akihabara, at: [35.6961, 139.7687],
      cuisine: [japanese, soba], price: 1, serves: [lunch, dinner],
      hours: "Tu-Fr 11:00-20:00; Sa 11:00-19:00; Jan 1-Jan 5 off",
      why: Hand-cut soba at shared tables }
  - { name: Kanda Yabu Soba, aka: [かんだやぶそば], area: Akihabara, at: [35.6970, 139.7686],
      cuisine: [japanese, soba], price: 2, serves: [lunch, dinner],
      hours: "Th-Tu 11:30-20:30; Jan 1 off",
      why: The orders are sung to the kitchen }
  - { name: Chanko Kirishima, aka: [ちゃんこ霧島], area: Sumida, at: [35.6951, 139.7931],
      cuisine: [japanese, hot-pot], price: 3, serves: [lunch, dinner],
      hours: "Tu-Su 11:30-15:00,17:00-22:00; Dec 31-Jan 3 off",
      why: The hot pot that sumo wrestlers eat }
  - { name: Toriton Solamachi, aka: [回転寿しトリトン], area: Sumida, at: [35.7102, 139.8125],
      cuisine: [japanese, sushi], price: 2, serves: [lunch, dinner],
      hours: "11:00-22:00", kids: great,
      why: Generous belt sushi under the Skytree }
  - { name: Tonki, aka: [とんき], area: Meguro, at: [35.6336, 139.7143],
      cuisine: [japanese, tonkatsu], price: 2, serves: [dinner],
      hours: "We-Mo 16:00-21:00; Dec 31-Jan 3 off",
      why: Cutlets at a spotless counter since 1939 }
  - { name: Afuri Ebisu, area: Meguro, at: [35.6484, 139.7109],
      cuisine: [japanese, ramen], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "11:00-24:00",
      why: Citrus-scented broth and grilled pork }
  - { name: Canal Cafe, aka: [カナルカフェ], area: Koishikawa, at: [35.7003, 139.7430],
      cuisine: [italian], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
      hours: "11:30-21:30; Dec 31-Jan 3 off",
      why: Pizza on a deck over the castle moat }
  - { name: Gonpachi Odaiba, area: Odaiba, at: [35.6277, 139.7732],
      cuisine: [japanese, izakaya], price: 2, serves: [lunch, dinner],
      hours: "11:30-15:00,17:00-22:00",
      why: Soba and grills facing Rainbow Bridge }
  - { name: Shiro-Hige's Cream Puff Factory, aka: [白髭のシュークリーム工房], area: Setagaya, at: [35.6594, 139.6628],
      cuisine: [sweets], price: 1, serves: [snack],
      hours: "We-Mo 10:30-18:00; Dec 31-Jan 3 off", kids: great,
      why: Cream puffs in the shape of Totoro }
  - { name: Rojiura Curry Samurai, aka: [Soup Curry Samurai Shimokitazawa], area: Setagaya, at: [35.6643, 139.6677],
      cuisine: [japanese, curry], price: 2, serves: [lunch, dinner],
      hours: "11:30-15:00,17:30-21:00; Dec 31-Jan 3 off",
      why: Sapporo soup curry piled with vegetables }
  - { name: Steak House Satou, aka: [吉祥寺さとう], area: Kichijoji, at: [35.7042, 139.5790],
      cuisine: [japanese, steak], price: 3, serves: [lunch, dinner],
      hours: "11:00-14:30,17:00-20:00; Dec 31-Jan 3 off",
      why: Wagyu cooked above the butcher's shop }
dayTrips:
  - name: Kamakura
    aka: [鎌倉]
    at: [35.3190, 139.5505]
    by: train
    minutes: 70
    how: Take the JR Yokosuka line from Tokyo or Shimbashi. Buses and the little Enoden railway link the temples.
    about: A medieval capital by the sea, with Zen temples in wooded valleys and a great bronze Buddha.
    sights:
      - { name: Great Buddha of Kamakura, aka: [Kōtoku-in, Kamakura Daibutsu, 鎌倉大仏],
          is: temple, at: [35.3168, 139.5357], fame: 4, minutes: 40, tags: [religion, history], setting: outdoor, price: 1,
          hours: "08:00-17:00", kids: great,
          why: A bronze giant under the open sky,
          about: "Cast in the 13th century, the 11-metre Buddha has sat outdoors since storms and a tsunami took its hall.",
          tip: A few more coins let you climb inside. }
      - { name: Hase-dera, aka: [Hasedera Temple, 長谷寺],
          is: temple, at: [35.3125, 139.5331], fame: 3, minutes: 60, tags: [religion, views, nature], setting: mixed, price: 1,
          hours: "08:00-17:00", effort: moderate,
          why: A gilded Kannon above the bay,
          about: "Terraced gardens with a carved cave, a sea view and a slope of hydrangeas in June." }
      - { name: Tsurugaoka Hachimangu, aka: [Tsurugaoka Hachimangū, Komachi-dori, 鶴岡八幡宮],
          is: temple, at: [35.3260, 139.5564], fame: 3, minutes: 75, tags: [religion, history, shopping], setting: outdoor, price: 0,
          hours: "06:00-20:00", daylight: true,
          why: The shrine of the first shoguns,
          about: "The town's main shrine stands above lotus ponds, at the end of the snack shops of Komachi-dori." }
      - { name: Hokoku-ji, aka: [Hōkoku-ji, Bamboo Temple, 報国寺],
          is: temple, at: [35.3200, 139.5692], fame: 3, minutes: 45, tags: [nature, religion], setting: outdoor, price: 1,
          hours: "09:00-16:00; Dec 29-Jan 3 off",
          why: Matcha in a small bamboo grove,
          about: A Zen temple with a tea counter that faces two thousand bamboo stems. }
      - { name: Kencho-ji, aka: [Kenchō-ji, 建長寺],
          is: temple, at: [35.3315, 139.5550], fame: 2, minutes: 60, tags: [religion, architecture], setting: mixed, price: 1,
          hours: "08:30-16:30",
          why: Japan's oldest Zen training monastery,
          about: "Huge wooden halls and ancient junipers line a valley, on a plan laid out in 1253." }
    eateries:
      - { name: Matsubara-an, aka: [鎌倉 松原庵], at: [35.3112, 139.5405],
          cuisine: [japanese, soba], price: 2, serves: [lunch, dinner],
          hours: "11:00-21:00", book: advised,
          why: Soba in an old house near the beach }
  - name: Hakone
    aka: [箱根]
    at: [35.2324, 139.1050]
    by: train
    minutes: 100
    how: Take the Romancecar from Shinjuku, or a Shinkansen to Odawara. The Hakone Freepass covers the buses, ropeway and boat.
    about: Hot-spring country in an old volcano, toured in a loop by mountain railway, ropeway and lake boat.
    sights:
      - { name: Owakudani, aka: [Ōwakudani, Hakone Ropeway, 大涌谷],
          is: nature, at: [35.2440, 139.0197], fame: 4, minutes: 75, tags: [nature, views], setting: outdoor, price: 2,
          hours: "09:00-16:15", kids: great,
          why: A ropeway over steaming sulphur vents,
          about: "A live volcanic valley that sells eggs boiled black in its springs, with Fuji behind in clear weather.",
          tip: Wind or gas can stop the ropeway. Stay away if you have asthma or a heart condition. }
      - { name: Hakone Open-Air Museum, aka: [彫刻の森美術館],
          is: museum, at: [35.2447, 139.0513], fame: 3, minutes: 105, tags: [art, nature], setting: mixed, price: 2,
          hours: "09:00-17:00", kids: great, best: morning,
          why: Sculpture on mountain lawns,
          about: Moores and a Picasso pavilion share a hillside with a stained-glass tower and a hot foot bath. }
      - { name: Lake Ashi cruise, aka: [Hakone pirate ship, Ashinoko, 芦ノ湖],
          is: boat, at: [35.2374, 138.9946], fame: 3, minutes: 50, tags: [views, nature], setting: mixed, price: 2,
          hours: "09:30-16:30", kids: great,
          why: Cross a crater lake by galleon,
          about: Mock pirate ships sail from the foot of the ropeway at Togendai to Moto-Hakone. }
      - { name: Hakone Shrine, aka: [Hakone Jinja, 箱根神社],
          is: temple, at: [35.2046, 139.0255], fame: 3, minutes: 45, tags: [religion, nature], setting: outdoor, price: 0,
          hours: "24/7", daylight: true, effort: moderate, best: afternoon,
          why: A red gate standing in the lake,
          about: Stone steps climb from the water through tall cedars to a shrine founded in the 8th century. }
    eateries:
      - { name: Tamura Ginkatsu-tei, aka: [田むら銀かつ亭], at: [35.2497, 139.0487],
          cuisine: [japanese, tofu], price: 2, serves: [lunch],
          hours: "Th-Tu 11:00-14:30",
          why: Simmered tofu and pork cutlets in Gora }
      - { name: Bakery & Table Hakone, at: [35.2010, 139.0310],
          cuisine: [bakery, cafe], price: 2, serves: [lunch, snack],
          hours: "10:00-17:00",
          why: Sandwiches and a foot bath by the lake }
  - name: Nikko
    aka: [Nikkō, 日光]
    at: [36.7530, 139.6040]
    by: train
    minutes: 140
    how: Reserve a Tobu limited express from Asakusa, then take a short bus ride from Tobu-Nikko to the shrines.
    about: The gilded tombs of the shoguns in a mountain cedar forest, several degrees cooler than Tokyo.
    sights:
      - { name: Nikko Toshogu, aka: [Nikkō Tōshō-gū, Toshogu Shrine, 日光東照宮],
          is: temple, at: [36.7581, 139.5989], fame: 4, minutes: 120, tags: [history, architecture, religion], setting: outdoor, price: 2,
          hours: "09:00-17:00; Nov-Mar 09:00-16:00", effort: moderate,
          why: Japan's most lavishly carved shrine,
          about: "The resting place of Tokugawa Ieyasu, with the three wise monkeys and some 200 steps up to the tomb." }
      - { name: Taiyuin, aka: [Taiyū-in, 大猷院],
          is: temple, at: [36.7566, 139.5935], fame: 3, minutes: 50, tags: [history, architecture], setting: outdoor, price: 1,
          hours: "08:00-17:00; Nov-Mar 08:00-16:00", effort: moderate,
          why: A quieter tomb in black and gold,
          about: The mausoleum of Ieyasu's grandson rises gate by gate through the cedars. }
      - { name: Rinno-ji, aka: [Rinnō-ji, 輪王寺],
          is: temple, at: [36.7547, 139.6010], fame: 2, minutes: 40, tags: [religion, history], setting: mixed, price: 1,
          hours: "08:00-17:00; Nov-Mar 08:00-16:00",
          why: Three towering gilded deities,
          about: The main hall of Nikko's founding temple holds a statue for each of its sacred mountains. }
      - { name: Shinkyo Bridge, aka: [Shinkyō, 神橋],
          is: landmark, at: [36.7534, 139.6040], fame: 3, minutes: 15, tags: [history, views], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: A red arch over a mountain river,
          about: The sacred bridge at the entrance to the shrines is best seen from the road beside it. }
      - { name: Kanmangafuchi Abyss, aka: [憾満ヶ淵],
          is: nature, at: [36.7490, 139.5895], fame: 2, minutes: 50, tags: [nature, religion], setting: outdoor, price: 0,
          hours: "24/7",
          why: Mossy statues along a lava gorge,
          about: About seventy stone Jizo in red bibs line a riverside path. }
    eateries:
      - { name: Meiji no Yakata, aka: [明治の館], at: [36.7573, 139.6040],
          cuisine: [yoshoku], price: 2, serves: [lunch],
          hours: "11:30-19:00",
          why: Omelette rice in a stone villa }
  - name: Kawaguchiko
    aka: [Mount Fuji, Mt Fuji, Lake Kawaguchi, Fuji Five Lakes, 河口湖]
    at: [35.4983, 138.7689]
    by: bus
    minutes: 135
    how: Reserve a highway bus both ways from Shinjuku or Tokyo Station. Check a webcam first, as cloud hides Fuji on most summer days.
    about: A lake at the northern foot of Mount Fuji, with the closest easy views of the mountain.
    sights:
      - { name: Chureito Pagoda, aka: [Arakurayama Sengen Park, 忠霊塔],
          is: viewpoint, at: [35.5013, 138.8015], fame: 4, minutes: 90, tags: [views, nature], setting: outdoor, price: 0,
          hours: "24/7", best: morning, daylight: true, effort: moderate,
          why: The postcard of pagoda and Fuji,
          about: Nearly 400 steps lead to a terrace behind a red five-storey war memorial. }
      - { name: Oishi Park, aka: [大石公園],
          is: park, at: [35.5229, 138.7458], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 0,
          hours: "24/7",
          why: Fuji across flower beds and water,
          about: "A lakeside walk on the north shore, with lavender in early summer and red kochia in October." }
      - { name: Mount Fuji Panoramic Ropeway, aka: [Kachi Kachi Ropeway],
          is: ride, at: [35.5039, 138.7745], fame: 3, minutes: 70, tags: [views], setting: outdoor, price: 1,
          hours: "09:30-16:00", kids: great,
          why: The lake and the volcano from above,
          about: A three-minute cable car ride climbs to a deck on Mount Tenjo. }
      - { name: Itchiku Kubota Art Museum, aka: [久保田一竹美術館],
          is: museum, at: [35.5275, 138.7597], fame: 2, minutes: 60, tags: [art, nature], setting: mixed, price: 2,
          hours: "Th-Mo 10:00-16:00; Dec 26-Jan 20 off", kids: dull,
          why: Landscapes dyed on giant kimonos,
          about: One textile artist's life's work hangs in a timber pyramid among maples. }
    eateries:
      - { name: Hoto Fudo, aka: [ほうとう不動], at: [35.4989, 138.7688],
          cuisine: [japanese, noodles], price: 2, serves: [lunch],
          hours: "11:00-19:00",
          why: Flat noodles and pumpkin in an iron pot }
  - name: Tokyo Disney Resort
    aka: [Maihama, 東京ディズニーリゾート]
    at: [35.6300, 139.8850]
    by: train
    minutes: 45
    around: train
    how: Take the JR Keiyo line from Tokyo Station to Maihama, then the resort monorail.
    about: Two Disney parks on the bay, each a full day. DisneySea exists nowhere else, while Disneyland suits small children better.
    sights:
      - { name: Tokyo DisneySea, aka: [DisneySea, Disney Sea, Tokyo Disney, 東京ディズニーシー],
          is: theme-park, at: [35.6267, 139.8851], fame: 3, minutes: 360, tags: [adventure], setting: mixed, price: 3,
          hours: "09:00-21:00", kids: great, book: required,
          why: The Disney park found only in Japan,
          about: "Themed harbours ring a volcano, with rides from Jules Verne to Frozen.",
          tip: "Tickets are dated and sold online. Install the park's app first, as ride passes go soon after opening." }
    eateries:
      - { name: Zambini Brothers' Ristorante, at: [35.6272, 139.8863],
          cuisine: [italian], price: 1, serves: [lunch, dinner],
          hours: "10:30-20:30", kids: great,
          why: Quick pizza and pasta inside DisneySea }
